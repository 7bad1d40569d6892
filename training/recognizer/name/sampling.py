"""Training samples for the header locator and the name reader."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from recognizer.constants import Array, Random
from recognizer.data.cache import CachedImage
from recognizer.name import architecture
from recognizer.name.lexicon import encode_text
from recognizer.name.rendering import HeaderRenderer
from recognizer.scenes.backgrounds import BackgroundSampler, create_gradient, crop_square
from recognizer.scenes.camera import add_finger, apply_camera_effects
from recognizer.scenes.cards import CARD_HEIGHT, CARD_WIDTH, draw_border, vary_card
from recognizer.scenes.primitives import (
    choose_item,
    list_corners,
    paste_image,
    sample_placement,
    transform_points,
)

HEADER_SIZE = (architecture.HEADER_WIDTH, architecture.HEADER_HEIGHT)
# Clockwise from the top left, as fractions of the card.
HEADER_CORNERS = np.array(
    [
        [architecture.HEADER_LEFT, architecture.HEADER_TOP],
        [architecture.HEADER_RIGHT, architecture.HEADER_TOP],
        [architecture.HEADER_RIGHT, architecture.HEADER_BOTTOM],
        [architecture.HEADER_LEFT, architecture.HEADER_BOTTOM],
    ]
)
CARD_TOP_HEIGHT = 72


@dataclass(frozen=True)
class HeaderSample:
    pixels: Array
    characters: list[int]
    # The reader step at the centre of each character; known for rendered names only.
    character_steps: list[int]


def list_cards(images: Sequence[CachedImage]) -> list[CachedImage]:
    return [image for image in images if image.label.domain == "card"]


class CardFrameSampler:
    def __init__(self, images: Sequence[CachedImage], random: Random) -> None:
        self.cards = list_cards(images)
        self.backgrounds = BackgroundSampler(images)
        self.random = random

    def sample_frame(self) -> tuple[Array, Array]:
        """Return a frame and its header's centre, half-width and half-height vectors (0 to 1)."""
        random, size = self.random, architecture.LOCATOR_INPUT_SIZE
        card = vary_card(random, choose_item(random, self.cards).pixels)
        card = cv2.resize(cv2.pyrDown(card), (92, 128))
        while True:
            is_extreme = random.random() < 0.35
            placement = sample_placement(
                random,
                card.shape,
                size,
                random.uniform(0.45, 1.4) if is_extreme else random.uniform(0.65, 1.02),
                rotation_degrees=14 if is_extreme else 6,
                shift=0.13 if is_extreme else 0.04,
                stretch=choose_item(random, [0.04, 0.04, 0.3]),
            )
            corners = transform_points(HEADER_CORNERS * card.shape[1::-1], placement) / size
            centre = corners.mean(0)
            if np.all(np.abs(centre - 0.5) < 0.48):
                break
        if random.random() < 0.75:
            surroundings = self.backgrounds.sample_surroundings(random, size)
        else:
            surroundings = self.backgrounds.sample_backdrop(random, size)
        frame = paste_image(surroundings, card, placement)
        if random.random() < 0.2:
            frame = add_finger(random, frame)
        half_width, half_height = corners[1:3].mean(0) - centre, corners[2:].mean(0) - centre
        geometry = np.concatenate([centre, half_width, half_height])
        return apply_camera_effects(random, frame, 0.7), geometry


class HeaderSampler:
    def __init__(
        self,
        images: Sequence[CachedImage],
        english_names: Mapping[int, str],
        renderer: HeaderRenderer,
        random: Random,
    ) -> None:
        self.cards = list_cards(images)
        self.other_images = [
            image.pixels for image in images if image.label.domain != "card" and not image.is_cutout
        ]
        self.english_names = english_names
        self.renderer = renderer
        self.random = random

    def create_blank_surface(self) -> Array:
        """Return the top of a card without a name."""
        random = self.random
        card = choose_item(random, self.cards).pixels
        choice = random.random()
        if choice < 0.3:
            top = random.integers(50, 110)
            surface = card[top : top + CARD_TOP_HEIGHT].copy()
        elif choice < 0.4:
            surface = cv2.resize(create_gradient(random, 32), (card.shape[1], CARD_TOP_HEIGHT))
        else:
            # The margin beside the illustration has the header's colour and no text.
            surface = card[:CARD_TOP_HEIGHT].copy()
            bottom = int(random.integers(44, 54))
            surface[8:bottom, 10:-10] = cv2.resize(
                card[60:170, 13:18].swapaxes(0, 1), (card.shape[1] - 20, bottom - 8)
            )
        return draw_border(random, surface, int(random.integers(7, 13)))

    def photograph_header(self, card_top: Array) -> tuple[Array, Array]:
        """Return the header as an imprecise locator would crop it, and the affine transform."""
        random = self.random
        corners = HEADER_CORNERS[:3] * (CARD_WIDTH, CARD_HEIGHT)
        corners = corners + random.normal(0, (4, 2.5)) + random.normal(0, (2, 2), (3, 2))
        corners[1:] += random.normal(0, (7, 2.5))
        transform = cv2.getAffineTransform(
            corners.astype(np.float32), list_corners(*HEADER_SIZE)[:3]
        )
        header = cv2.warpAffine(card_top, transform, HEADER_SIZE, borderMode=cv2.BORDER_REPLICATE)
        if random.random() < 0.6:
            scale = random.uniform(0.45, 0.95)
            header = cv2.resize(header, None, fx=scale, fy=scale * random.uniform(1, 1.3))
            if random.random() < 0.5:
                quality = [cv2.IMWRITE_JPEG_QUALITY, int(random.integers(35, 90))]
                header = np.asarray(cv2.imdecode(cv2.imencode(".jpg", header, quality)[1], 1))
            header = cv2.resize(header, HEADER_SIZE)
        return apply_camera_effects(random, header, 1.1), transform

    def sample_header(self, real_card_share: float) -> HeaderSample:
        random = self.random
        choice = random.random()
        if choice < 0.05:
            image = crop_square(random, choose_item(random, self.other_images), CARD_WIDTH)
            top = random.integers(CARD_WIDTH - CARD_TOP_HEIGHT)
            return HeaderSample(self.photograph_header(image[top:])[0], [], [])
        if choice < 0.05 + real_card_share:
            card = choose_item(random, self.cards)
            header, _ = self.photograph_header(vary_card(random, card.pixels[:CARD_TOP_HEIGHT]))
            return HeaderSample(header, encode_text(self.english_names[card.label.creature_id]), [])
        card_top, name = self.renderer.render_header(self.create_blank_surface())
        header, transform = self.photograph_header(card_top)
        columns = name.centres @ transform[0, :2] + transform[0, 2]
        steps = np.clip(columns / architecture.READER_STRIDE, 0, architecture.READER_STEP_COUNT - 1)
        return HeaderSample(header, name.characters, steps.round().astype(int).tolist())
