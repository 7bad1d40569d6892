"""Rendering of names, with their prefixes and suffixes, into the header of a card."""

import string
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
from PIL import Image, ImageDraw, ImageFont

from recognizer.constants import Array, Random
from recognizer.name.lexicon import CreatureName, encode_text
from recognizer.scenes.primitives import (
    blend_images,
    choose_item,
    create_solid_image,
    sample_colour,
)

# Free typefaces that resemble the cards' humanist sans serif; repeats raise the weight.
FONT_FILE_NAMES = (
    *["GilliusADF-Bold.otf", "GilliusADF-BoldCond.otf", "GilliusADFNo2-Bold.otf"] * 2,
    *["GilliusADFNo2-BoldCond.otf", "Cabin-Bold.otf"] * 2,
    "Cabin-SemiBold.otf",
    "Lato-Black.ttf",
    "Lato-Bold.ttf",
    "LeagueSpartan-Bold.otf",
    "OpenSans-CondBold.ttf",
)
SYMBOL_FONT_FILE_NAME = "DejaVuSans-Bold.ttf"
FONT_SIZE = 32
BASELINE = 32
LINE_HEIGHT = 44
SMALL_PREFIXES = ("Alolan", "Galarian", "Hisuian", "Paldean", "Team Rocket's", "Origin Forme")
TRAINER_NAMES = ("Brock", "Cynthia", "Erika", "Ethan", "Hop", "Iono", "Lillie", "Misty", "N")
LARGE_PREFIXES = ("Mega", "Mega", "M", "Dark", "Light", "Radiant", "Shining")
SMALL_SUFFIXES = ("de Alola", "di Alola", "de Galar", "di Hisui", "del Team Rocket", "LV.32")
LARGE_SUFFIXES = ("ex", "ex", "EX", "GX", "V", "VMAX", "VSTAR", "BREAK", "LV.X")
STAGE_LABELS = ("BASIC", "STAGE 1", "STAGE 2", "BÁSICO", "FASE 1", "Basic Pokémon")
EVOLUTION_LABELS = ("Evolves from", "Evoluciona de", "Si evolve da")


@dataclass(frozen=True)
class RenderedName:
    characters: list[int]
    # The centre of each character, in card pixels.
    centres: Array


@dataclass(frozen=True)
class TextStyle:
    font: ImageFont.FreeTypeFont
    size: float
    width_ratio: float


class HeaderRenderer:
    def __init__(
        self, fonts_directory: Path, names: Sequence[CreatureName], random: Random
    ) -> None:
        paths = {path.name: path for path in fonts_directory.rglob("*.[ot]tf")}
        self.symbol_font, *self.fonts = (
            ImageFont.truetype(paths[name], FONT_SIZE, layout_engine=ImageFont.Layout.BASIC)
            for name in (SYMBOL_FONT_FILE_NAME, *FONT_FILE_NAMES)
        )
        self.names = [name.text for name in names]
        self.rare_names = [text for text in self.names if not (text.isascii() and text.isalpha())]
        self.random = random
        self.glyphs: dict[tuple[ImageFont.FreeTypeFont, str], Array] = {}

    def sample_name(self) -> str:
        """Return a name, or an invented word so that the reader cannot memorise the lexicon."""
        random = self.random
        choice = random.random()
        if choice < 0.05:
            return choose_item(random, self.rare_names)
        first, second = choose_item(random, self.names), choose_item(random, self.names)
        if choice < 0.55:
            return first
        if choice < 0.85:
            return first[: random.integers(1, 6)] + second[-random.integers(2, 6) :]
        return "".join(random.choice(list(string.ascii_lowercase), random.integers(3, 10))).title()

    def get_glyph(self, font: ImageFont.FreeTypeFont, character: str) -> Array:
        font = self.symbol_font if character in "♀♂" else font
        if (font, character) not in self.glyphs:
            glyph = Image.new("L", (round(font.getlength(character)), LINE_HEIGHT))
            ImageDraw.Draw(glyph).text((0, BASELINE), character, 255, font, "ls")
            self.glyphs[font, character] = np.asarray(glyph)
        return self.glyphs[font, character]

    def draw_text(
        self, ink: Array, text: str, left: float, baseline: float, style: TextStyle
    ) -> Array:
        """Add `text` to `ink` and return the x coordinates of its character boundaries."""
        glyphs = [self.get_glyph(style.font, character) for character in text]
        scale_y = style.size / FONT_SIZE
        scale_x = scale_y * style.width_ratio
        line = cv2.GaussianBlur(np.hstack(glyphs), (0, 0), 0.3 / scale_y)
        transform = np.array([[scale_x, 0, left], [0, scale_y, baseline - BASELINE * scale_y]])
        np.maximum(ink, cv2.warpAffine(line, transform, (ink.shape[1], ink.shape[0])), out=ink)
        return np.asarray(left + np.cumsum([0, *(glyph.shape[1] for glyph in glyphs)]) * scale_x)

    def draw_title(
        self, ink: Array, left: float, baseline: float, style: TextStyle
    ) -> RenderedName:
        random = self.random
        small_style = TextStyle(style.font, style.size * random.uniform(0.55, 0.8), 0.85)
        choice = random.random()
        if choice < 0.14:
            prefix = choose_item(
                random, [*SMALL_PREFIXES, *(f"{name}'s" for name in TRAINER_NAMES)]
            )
            left = self.draw_text(ink, f"{prefix} ", left, baseline, small_style)[-1]
        elif choice < 0.2:
            prefix = choose_item(random, LARGE_PREFIXES)
            left = self.draw_text(ink, f"{prefix} ", left, baseline, style)[-1]
        name = self.sample_name()
        width = sum(self.get_glyph(style.font, character).shape[1] for character in name)
        fitting_ratio = (ink.shape[1] * 0.76 - left) * FONT_SIZE / (width * style.size)
        style = TextStyle(style.font, style.size, min(style.width_ratio, fitting_ratio))
        boundaries = self.draw_text(ink, name, left, baseline, style)
        choice = random.random()
        if choice < 0.15:
            suffix = choose_item(random, LARGE_SUFFIXES)
            self.draw_text(ink, f" {suffix}", boundaries[-1], baseline, style)
        elif choice < 0.25:
            suffix = choose_item(random, SMALL_SUFFIXES)
            self.draw_text(ink, f" {suffix}", boundaries[-1], baseline, small_style)
        elif choice < 0.55:
            points = choose_item(random, ["{} HP", "HP{}", "PS{}"]).format(
                random.integers(3, 30) * 10
            )
            points_left = max(boundaries[-1] + 10, ink.shape[1] * random.uniform(0.6, 0.75))
            self.draw_text(ink, points, points_left, baseline, style)
        centres = [
            ((boundaries[index] + boundaries[index + 1]) / 2, baseline - style.size / 3)
            for index, character in enumerate(name)
            if encode_text(character)
        ]
        return RenderedName(encode_text(name), np.array(centres))

    def draw_labels(self, ink: Array, left: float, baseline: float, style: TextStyle) -> None:
        """Draw the stage and the previous evolution, which the reader must ignore."""
        random = self.random
        label_style = TextStyle(style.font, style.size * random.uniform(0.35, 0.55), 0.9)
        above, below = baseline - style.size * 0.95, baseline + style.size * 0.75
        if random.random() < 0.5:
            self.draw_text(ink, choose_item(random, STAGE_LABELS), 10, above, label_style)
        if random.random() < 0.6:
            text = f"{choose_item(random, EVOLUTION_LABELS)} {choose_item(random, self.names)}"
            label_left = max(50, left + random.uniform(-5, 15))
            self.draw_text(ink, text, label_left, choose_item(random, [above, below]), label_style)

    def render_header(self, surface: Array) -> tuple[Array, RenderedName]:
        """Print a random title on `surface`, the blank top of a card 275 pixels wide."""
        random = self.random
        ink = np.zeros(surface.shape[:2], np.uint8)
        font = choose_item(random, self.fonts)
        style = TextStyle(font, random.uniform(12, 22), random.uniform(0.8, 1.15))
        left, baseline = random.uniform(18, 75), random.uniform(22, 43)
        name = self.draw_title(ink, left, baseline, style)
        self.draw_labels(ink, left, baseline, style)
        brightness = surface[10:45, 40:160].mean()
        has_outline = random.random() < (0.7 if surface[10:45, 40:160, 1].std() > 35 else 0.12)
        is_light = random.random() < 0.4 if has_outline else brightness < random.uniform(70, 110)
        colours = [sample_colour(random, 0, 40), sample_colour(random, 225, 256)]
        if has_outline and random.random() < 0.2:
            colours[1] = (250, 225, 60)
        layers: list[tuple[Array, tuple[int, int, int]]] = [(ink, colours[int(is_light)])]
        if has_outline:
            layers.insert(0, (cv2.dilate(ink, np.ones((3, 3), np.uint8)), colours[not is_light]))
        for mask, colour in layers:
            solid = create_solid_image(surface.shape, colour)
            surface = blend_images(surface, solid, mask * np.float32(1 / 255))
        return surface, name
