"""Variations of the training cards that imitate other card series."""

import cv2
import numpy as np

from recognizer.constants import Array, Random
from recognizer.scenes.primitives import choose_item, sample_colour
from recognizer.scenes.styles import shift_colours

CARD_WIDTH, CARD_HEIGHT = 275, 384
YELLOW_BORDER = (250, 220, 70)
SILVER_BORDER = (190, 192, 196)


def draw_border(random: Random, card: Array, width: int) -> Array:
    """Paint a border of `width` pixels on `card`, which may be cropped at the bottom."""
    colours = [YELLOW_BORDER, YELLOW_BORDER, SILVER_BORDER, sample_colour(random)]
    colour = np.clip(random.normal(choose_item(random, colours), 10), 0, 255).tolist()
    return cv2.rectangle(card, (0, 0), (CARD_WIDTH, CARD_HEIGHT), colour, 2 * width)


def vary_card(random: Random, card: Array) -> Array:
    """Recolour `card`, and sometimes inset it in a wider border or a sleeve."""
    card = shift_colours(random, card, choose_item(random, [0.5, 1.5]))
    if random.random() < 0.6:
        return card
    inset_x, inset_y = random.uniform(0, 10), random.uniform(0, 16)
    transform = np.array(
        [[1 - 2 * inset_x / CARD_WIDTH, 0, inset_x], [0, 1 - 2 * inset_y / CARD_HEIGHT, inset_y]]
    )
    size = (card.shape[1], card.shape[0])
    card = cv2.warpAffine(card, transform, size, borderMode=cv2.BORDER_REPLICATE)
    return draw_border(random, card, round(9 + min(inset_x, inset_y) / 2))
