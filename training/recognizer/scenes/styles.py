"""Restyling of RGBA artwork as a toy, a cartoon or a drawing."""

import cv2
import numpy as np

from recognizer.constants import Array, Random
from recognizer.scenes.primitives import (
    blend_images,
    composite_image,
    create_solid_image,
    multiply_image,
    sample_colour,
    sample_noise,
    split_alpha,
)

WHITE = (255, 255, 255)


def deform_artwork(random: Random, artwork: Array, strength: float) -> Array:
    """Change the pose and proportions of `artwork`; `strength` 1 suits plush toys and sketches."""
    margin = round(max(artwork.shape) * 0.06)
    artwork = cv2.copyMakeBorder(artwork, margin, margin, margin, margin, cv2.BORDER_CONSTANT)
    height, width = artwork.shape[:2]
    rows = np.linspace(0, 1, height, dtype=np.float32)[:, None]
    columns = np.linspace(0, 1, width, dtype=np.float32)[None]
    # A positive value enlarges the top of the image, as toys enlarge the head.
    head_growth = float(random.uniform(-0.15, 0.45)) * strength
    source_rows = rows - head_growth * rows * (1 - rows)
    source_columns = 0.5 + (columns - 0.5) * (1 + 0.5 * head_growth * (rows - 0.3))
    cell_count = int(random.integers(3, 7))
    amplitude = 0.13 * strength / cell_count
    source_rows = source_rows + amplitude * sample_noise(random, artwork.shape, cell_count)
    source_columns = source_columns + amplitude * sample_noise(random, artwork.shape, cell_count)
    return cv2.remap(artwork, source_columns * width, source_rows * height, cv2.INTER_LINEAR)


def shift_colours(
    random: Random, image: Array, strength: float = 1, saturation_gain: float = 1
) -> Array:
    """Vary the hue, saturation and gamma of the RGB `image`."""
    levels = np.arange(256)
    hue = (levels + round(random.normal(0, 4.5 * strength))) % 256
    saturation = np.clip(
        levels * saturation_gain * np.exp(random.normal(0.03, 0.24 * strength)), 0, 255
    )
    value = 255 * (levels / 255) ** np.exp(random.normal(0, 0.25 * strength))
    table = np.stack([hue, saturation, value], 1).astype(np.uint8)[None]
    shifted = cv2.LUT(cv2.cvtColor(image, cv2.COLOR_RGB2HSV_FULL), table)
    return cv2.cvtColor(shifted, cv2.COLOR_HSV2RGB_FULL)


def join_alpha(image: Array, opacity: Array) -> Array:
    artwork = cv2.cvtColor(image, cv2.COLOR_RGB2RGBA)
    artwork[..., 3] = opacity * 255
    return artwork


def render_picture(random: Random, artwork: Array) -> Array:
    image, opacity = split_alpha(artwork)
    return join_alpha(shift_colours(random, image), opacity)


def render_toy(random: Random, artwork: Array) -> Array:
    """Remove the outlines, inflate the silhouette, and add fabric grain or plastic highlights."""
    image, opacity = split_alpha(artwork)
    if random.random() < 0.6:
        image = cv2.morphologyEx(image, cv2.MORPH_CLOSE, np.ones((2, 2), np.uint8))
    image = cv2.medianBlur(image, int(random.choice([3, 3, 5])))
    # Dyed fabric and painted plastic are more saturated than the official artwork.
    image = shift_colours(random, image, 1.2, saturation_gain=1.2)
    distance = cv2.distanceTransform((opacity > 0.5).astype(np.uint8), cv2.DIST_L2, 3)
    relief: Array = np.sqrt(distance) + 0.2 * sample_noise(random, image.shape, 12)
    relief = cv2.GaussianBlur(relief, (0, 0), 1.5)
    light = cv2.Sobel(relief, cv2.CV_32F, 1, 0) * float(random.normal(0, 0.08))
    light += cv2.Sobel(relief, cv2.CV_32F, 0, 1) * float(random.uniform(0.02, 0.14))
    gain = 0.95 + light + 0.07 * sample_noise(random, image.shape, 5)
    if random.random() < 0.6:
        grain = sample_noise(random, image.shape, int(random.integers(40, 100)))
        image = multiply_image(image, gain + grain * float(random.uniform(0.01, 0.06)))
    else:
        highlights = np.clip(sample_noise(random, image.shape, 14) - 1.5 + light, 0, 0.7)
        white = create_solid_image(image.shape, WHITE)
        image = blend_images(multiply_image(image, gain), white, highlights)
    return join_alpha(image, opacity)


def trace_lines(random: Random, artwork: Array, has_outlines: bool) -> Array:
    """Return the float32 ink coverage of a line drawing of `artwork`."""
    image = composite_image(create_solid_image(artwork.shape, WHITE), artwork)
    if has_outlines and random.random() < 0.65:
        # Dividing by the local maximum keeps drawn outlines and removes flat colours.
        grey = cv2.cvtColor(image, cv2.COLOR_RGB2GRAY)
        closed = cv2.morphologyEx(grey, cv2.MORPH_CLOSE, np.ones((5, 5), np.uint8))
        contrast = 1 - (grey.astype(np.float32) + 20) / (closed.astype(np.float32) + 20)
        ink = np.clip((contrast - float(random.uniform(0.06, 0.16))) * 5, 0, 1)
    else:
        threshold = random.uniform(70, 190)
        edges = cv2.Canny(cv2.GaussianBlur(image, (3, 3), 0), threshold / 2, threshold)
        ink = edges * np.float32(1 / 255)
    ink = np.maximum(ink, cv2.Canny(artwork[..., 3], 200, 400) * np.float32(1 / 255))
    if random.random() < 0.3:
        ink = cv2.dilate(ink, np.ones((2, 2), np.uint8))
    ink = cv2.GaussianBlur(ink, (3, 3), random.uniform(0.4, 0.8))
    return np.asarray(np.clip(ink * float(random.uniform(0.8, 1.8)), 0, 1))


def draw_ink(random: Random, image: Array, opacity: Array, ink: Array) -> Array:
    colour = np.add(sample_colour(random, 0, 25), random.choice([0, 0, 30, 80])).tolist()
    inked = blend_images(image, create_solid_image(image.shape, colour), ink)
    return join_alpha(inked, np.maximum(opacity, ink))


def render_cartoon(random: Random, artwork: Array, has_outlines: bool) -> Array:
    """Flatten the shading and draw strong outlines, as in animation and digital fan art."""
    image, opacity = split_alpha(artwork)
    image = shift_colours(random, cv2.medianBlur(image, 5), 1.2)
    return draw_ink(random, image, opacity, trace_lines(random, artwork, has_outlines))


def render_line_drawing(random: Random, artwork: Array, has_outlines: bool) -> Array:
    """Draw black lines on transparency, as in a colouring page."""
    ink = trace_lines(random, artwork, has_outlines)
    return draw_ink(random, create_solid_image(artwork.shape, (40, 40, 40)), ink, ink)


def render_pencil_drawing(random: Random, artwork: Array, has_outlines: bool) -> Array:
    """Fill a line drawing with uneven strokes of crayon or graphite."""
    image, opacity = split_alpha(artwork)
    image = shift_colours(random, cv2.medianBlur(image, 5), 1.5)
    if random.random() < 0.35:
        image = cv2.cvtColor(cv2.cvtColor(image, cv2.COLOR_RGB2GRAY), cv2.COLOR_GRAY2RGB)
    strokes: Array = random.standard_normal(random.permutation([14, 90]), np.float32)
    strokes = cv2.resize(strokes, (image.shape[1], image.shape[0]))
    pressure = float(random.uniform(0.45, 0.95)) + strokes * float(random.uniform(0.03, 0.2))
    ink = trace_lines(random, artwork, has_outlines)
    return draw_ink(random, image, opacity * np.clip(pressure, 0, 1), ink)
