"""Random colours, noise and compositing. Images are uint8 unless a docstring says otherwise."""

from collections.abc import Sequence

import cv2
import numpy as np

from recognizer.constants import Array, Random


def choose_item[Item](random: Random, items: Sequence[Item]) -> Item:
    return items[int(random.integers(len(items)))]


def sample_colour(random: Random, low: int = 0, high: int = 256) -> tuple[int, int, int]:
    red, green, blue = random.integers(low, high, 3).tolist()
    return red, green, blue


def sample_noise(random: Random, shape: Sequence[int], cell_count: int) -> Array:
    """Return a smooth float32 field of about unit variance with `cell_count` cells per side."""
    cells = random.standard_normal((cell_count, cell_count), np.float32)
    return cv2.resize(cells, (shape[1], shape[0]), interpolation=cv2.INTER_CUBIC)


def create_solid_image(shape: Sequence[int], colour: Sequence[float]) -> Array:
    image = np.empty((shape[0], shape[1], 3), np.uint8)
    return cv2.rectangle(image, (0, 0), (shape[1], shape[0]), colour, cv2.FILLED)


def blend_images(background: Array, foreground: Array, opacity: Array) -> Array:
    """Mix two RGB images by `opacity`, a float32 field from 0 to 1."""
    return cv2.blendLinear(foreground, background, opacity, 1 - opacity)


def multiply_image(image: Array, gain: Array) -> Array:
    """Multiply each channel of the RGB `image` by `gain`, a float32 field."""
    return cv2.multiply(image, cv2.merge([gain] * 3), dtype=cv2.CV_8U)


def add_alpha(image: Array) -> Array:
    return image if image.shape[2] == 4 else cv2.cvtColor(image, cv2.COLOR_RGB2RGBA)


def split_alpha(image: Array) -> tuple[Array, Array]:
    """Return the RGB channels of the RGBA `image` and its float32 opacity."""
    return cv2.cvtColor(image, cv2.COLOR_RGBA2RGB), image[..., 3] * np.float32(1 / 255)


def composite_image(background: Array, foreground: Array) -> Array:
    """Draw the RGBA `foreground` over the RGB `background` of the same size."""
    return blend_images(background, *split_alpha(foreground))


def list_corners(width: float, height: float) -> Array:
    return np.array([[0, 0], [width, 0], [width, height], [0, height]], np.float32)


def sample_placement(
    random: Random,
    shape: Sequence[int],
    frame_size: int,
    coverage: float,
    *,
    rotation_degrees: float = 7,
    shift: float = 0.04,
    stretch: float = 0.06,
) -> Array:
    """Return a homography under which the longer side of `shape` spans `coverage` of a frame.

    `rotation_degrees`, `shift` (in frames) and `stretch` (log aspect) are standard deviations.
    """
    height, width = shape[:2]
    corners = list_corners(width, height)
    size = np.array([width, height]) * np.exp(random.normal(0, stretch, 2))
    placed = (list_corners(1, 1) - 0.5) * size / size.max() + random.normal(0, 0.012, (4, 2))
    angle = np.radians(random.normal(0, rotation_degrees))
    rotation = np.array([[np.cos(angle), np.sin(angle)], [-np.sin(angle), np.cos(angle)]])
    placed = (placed @ rotation * coverage + 0.5 + random.normal(0, shift, 2)) * frame_size
    return cv2.getPerspectiveTransform(corners, placed.astype(np.float32))


def transform_points(points: Array, homography: Array) -> Array:
    return np.asarray(cv2.perspectiveTransform(points[None].astype(np.float32), homography)[0])


def paste_image(background: Array, image: Array, homography: Array) -> Array:
    """Draw the RGB or RGBA `image` over `background` through `homography`."""
    origin, unit = transform_points(np.array([[0, 0], [1, 1]]), homography)
    scale = float(np.linalg.norm(unit - origin)) / np.sqrt(2)
    if scale < 0.7:
        # warpPerspective does not low-pass filter, so strong reductions would alias.
        image = cv2.GaussianBlur(image, (0, 0), 0.35 / scale)
    size = (background.shape[1], background.shape[0])
    return composite_image(background, cv2.warpPerspective(add_alpha(image), homography, size))
