"""Composition of one source image into a simulated camera view."""

from typing import Literal

import cv2
import numpy as np

from recognizer.constants import Array, Random
from recognizer.data.cache import CachedImage
from recognizer.data.images import resize_to_fit
from recognizer.scenes import styles
from recognizer.scenes.backgrounds import BackgroundSampler, create_paper, draw_caption
from recognizer.scenes.camera import add_finger, apply_camera_effects
from recognizer.scenes.primitives import add_alpha, choose_item, paste_image, sample_placement

type Style = Literal["picture", "toy", "cartoon", "line", "pencil"]

STYLE_WEIGHTS: dict[Style, float] = {
    "picture": 0.34,
    "toy": 0.26,
    "cartoon": 0.12,
    "line": 0.17,
    "pencil": 0.11,
}
PHOTOGRAPH_STYLES: list[Style] = [*STYLE_WEIGHTS, "line"]
PHOTOGRAPH_STYLES += ["picture"] * 11
# Subsets whose artwork has drawn outlines at a resolution that can be traced.
OUTLINED_SUBSETS = {"official", "digital_fan_art", "shuffle_face", "scraped_cropped"}
STYLING_SIZE = 160


def apply_style(random: Random, artwork: Array, style: Style, has_outlines: bool) -> Array:
    match style:
        case "picture":
            return styles.render_picture(random, artwork)
        case "toy":
            return styles.render_toy(random, artwork)
        case "cartoon":
            return styles.render_cartoon(random, artwork, has_outlines)
        case "line":
            return styles.render_line_drawing(random, artwork, has_outlines)
        case "pencil":
            return styles.render_pencil_drawing(random, artwork, has_outlines)


def crop_illustration(random: Random, card: Array) -> Array:
    """Return a square around the illustration window of `card`."""
    width = card.shape[1]
    side = round(width * random.uniform(0.6, 1))
    left = round((width - side) * random.uniform(0.3, 0.7))
    top = max(0, round(width * random.uniform(0.38, 0.5) - side / 2))
    return card[top : top + side, left : left + side]


class SceneComposer:
    def __init__(self, backgrounds: BackgroundSampler, random: Random, size: int) -> None:
        self.backgrounds = backgrounds
        self.random = random
        self.size = size

    def compose_scene(self, image: CachedImage) -> Array:
        """Return a randomly styled, placed and lit RGB view of `image`."""
        random = self.random
        if image.is_cutout:
            scene = self.compose_cutout(image)
        elif image.label.domain == "card":
            scene = self.compose_card(image.pixels)
        else:
            scene = self.compose_photograph(image)
        if random.random() < 0.12:
            scene = add_finger(random, scene)
        scene = apply_camera_effects(random, scene)
        return cv2.flip(scene, 1) if random.random() < 0.5 else scene

    def place_print(self, image: Array, coverage: float) -> Array:
        """Show `image` as a sheet or a screen in front of a room."""
        surroundings = self.backgrounds.sample_surroundings(self.random, self.size)
        placement = sample_placement(self.random, image.shape, self.size, coverage)
        return paste_image(surroundings, image, placement)

    def compose_cutout(self, image: CachedImage) -> Array:
        random = self.random
        style = list(STYLE_WEIGHTS)[random.choice(len(STYLE_WEIGHTS), p=[*STYLE_WEIGHTS.values()])]
        if image.label.domain in {"toy", "drawing"} and random.random() < 0.6:
            style = "picture"
        artwork = resize_to_fit(image.pixels, STYLING_SIZE)
        artwork = styles.deform_artwork(random, artwork, random.uniform(0.2, 1.2))
        artwork = apply_style(random, artwork, style, image.label.subset in OUTLINED_SUBSETS)
        if style in {"line", "pencil"}:
            scene = create_paper(random, self.size)
        else:
            scene = self.backgrounds.sample_backdrop(random, self.size)
        is_close_up = random.random() < 0.15
        coverage = random.uniform(1.2, 1.7) if is_close_up else random.uniform(0.65, 1.2)
        placement = sample_placement(
            random,
            artwork.shape,
            self.size,
            coverage,
            rotation_degrees=choose_item(random, [6, 10, 20]),
            shift=0.1 if is_close_up else 0.04,
            stretch=0.11,
        )
        scene = paste_image(scene, artwork, placement)
        if random.random() < 0.15:
            draw_caption(random, scene)
        if random.random() < 0.4:
            scene = self.place_print(scene, random.uniform(0.78, 1.05))
        return scene

    def compose_card(self, card: Array) -> Array:
        random = self.random
        if random.random() < 0.12:
            return self.place_print(resize_to_fit(card, self.size), random.uniform(0.75, 1.05))
        illustration = resize_to_fit(crop_illustration(random, card), STYLING_SIZE)
        return self.place_print(
            styles.shift_colours(random, illustration), random.uniform(0.9, 1.2)
        )

    def compose_photograph(self, image: CachedImage) -> Array:
        random = self.random
        pixels = add_alpha(resize_to_fit(image.pixels, STYLING_SIZE))
        style = choose_item(random, PHOTOGRAPH_STYLES)
        pixels = styles.deform_artwork(random, pixels, random.uniform(0, 0.8))
        pixels = apply_style(random, pixels, style, image.label.subset in OUTLINED_SUBSETS)
        coverage = random.uniform(0.8, 1.4) * np.sqrt(max(pixels.shape) / min(pixels.shape[:2]))
        if style not in {"line", "pencil"}:
            return self.place_print(pixels, coverage)
        placement = sample_placement(random, pixels.shape, self.size, coverage)
        return paste_image(create_paper(random, self.size), pixels, placement)
