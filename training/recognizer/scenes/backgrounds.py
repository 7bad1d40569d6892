"""Surroundings and backdrops without a creature."""

import string
from collections.abc import Sequence

import cv2
import numpy as np

from recognizer.constants import NO_CREATURE, Array, Random
from recognizer.data.cache import CachedImage
from recognizer.scenes.primitives import choose_item, create_solid_image, sample_colour


def crop_square(random: Random, image: Array, size: int, minimum_coverage: float = 0.3) -> Array:
    height, width = image.shape[:2]
    side = max(1, round(min(height, width) * random.uniform(minimum_coverage, 1)))
    top, left = random.integers(height - side + 1), random.integers(width - side + 1)
    return cv2.resize(image[top : top + side, left : left + side], (size, size))


def create_paper(random: Random, size: int) -> Array:
    colour = np.add(sample_colour(random, 0, 10), random.choice([245, 245, 235, 210]))
    return create_solid_image((size, size), colour.tolist())


def create_gradient(random: Random, size: int) -> Array:
    cell_count = random.choice([1, 2, 2, 3, 6, 12])
    cells = random.normal(sample_colour(random), 45, (cell_count, cell_count, 3))
    cells = np.clip(cells, 0, 255).astype(np.uint8)
    return cv2.resize(cells, (size, size), interpolation=cv2.INTER_CUBIC)


def draw_caption(random: Random, image: Array) -> None:
    """Write random letters near the top or bottom of `image`, like a title or a watermark."""
    size = image.shape[0]
    text = "".join(random.choice(list(string.ascii_letters + "0123 "), random.integers(4, 14)))
    origin = (round(size * random.uniform(0, 0.4)), round(size * random.choice([0.12, 0.88, 0.96])))
    colour = sample_colour(random, 0, int(random.choice([50, 256])))
    font, thickness = int(random.integers(8)), int(random.integers(1, 3))
    scale = size * random.uniform(0.002, 0.005)
    cv2.putText(image, text, origin, font, scale, colour, thickness, cv2.LINE_AA)


class BackgroundSampler:
    def __init__(self, images: Sequence[CachedImage]) -> None:
        empty_images = [image for image in images if image.label.creature_id == NO_CREATURE]
        self.photographs = [
            image.pixels
            for image in empty_images
            if image.label.subset in {"room", "hand", "debian"} and not image.is_cutout
        ]
        self.cards = [image.pixels for image in images if image.label.domain == "card"]

    def sample_scenery(self, random: Random, size: int) -> Array:
        """Return painted scenery: the edges of a card illustration, without its central subject."""
        card = choose_item(random, self.cards)
        scenery = np.hstack([card[55:175, 25:75], card[55:175, 200:250]])
        return crop_square(random, scenery, size, minimum_coverage=0.6)

    def sample_surroundings(self, random: Random, size: int) -> Array:
        """Return a photograph, usually out of focus."""
        photograph = choose_item(random, self.photographs)
        if random.random() < 0.4:
            return crop_square(random, photograph, size)
        blurred = cv2.blur(crop_square(random, photograph, 64), (3, 3))
        return cv2.resize(blurred, (size, size))

    def sample_backdrop(self, random: Random, size: int) -> Array:
        """Return what lies behind a creature in a print or on a screen."""
        choice = random.random()
        if choice < 0.3:
            return create_paper(random, size)
        if choice < 0.38:
            return create_solid_image((size, size), sample_colour(random, 0, 25))
        if choice < 0.52:
            return create_gradient(random, size)
        if choice < 0.76:
            return self.sample_scenery(random, size)
        photograph = self.sample_surroundings(random, size)
        if choice < 0.9:
            return photograph
        return cv2.addWeighted(photograph, 0.8, create_gradient(random, size), 0.8, -75)
