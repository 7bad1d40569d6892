"""A memory-mapped store of decoded images, shared by all training processes."""

import json
from collections.abc import Iterable
from dataclasses import asdict, dataclass
from pathlib import Path

import numpy as np

from recognizer.constants import Array

PIXELS_FILE_NAME = "images.bin"
INDEX_FILE_NAME = "images.json"


@dataclass(frozen=True)
class ImageLabel:
    creature_id: int
    # A manifest domain, "artwork" for PokeAPI images, or "background".
    domain: str
    subset: str
    is_alternate_form: bool = False
    # Held-out images are used for calibration and never for gradient descent.
    is_held_out: bool = False


@dataclass(frozen=True)
class CachedImage:
    label: ImageLabel
    pixels: Array

    @property
    def is_cutout(self) -> bool:
        return bool(self.pixels.shape[2] == 4)


def write_cache(work_directory: Path, images: Iterable[CachedImage]) -> int:
    """Write `images` to `work_directory` and return their count."""
    index = []
    with (work_directory / PIXELS_FILE_NAME).open("wb") as pixels_file:
        for image in images:
            offset = pixels_file.tell()
            index.append(
                {"label": asdict(image.label), "offset": offset, "shape": image.pixels.shape}
            )
            pixels_file.write(image.pixels.tobytes())
    (work_directory / INDEX_FILE_NAME).write_text(json.dumps(index))
    return len(index)


def read_cache(work_directory: Path, *, held_out: bool = False) -> list[CachedImage]:
    """Return the training images, or the calibration images if `held_out` is true."""
    buffer = np.memmap(work_directory / PIXELS_FILE_NAME, np.uint8, "r")
    return [
        CachedImage(
            ImageLabel(**entry["label"]),
            np.ndarray(entry["shape"], np.uint8, buffer, entry["offset"]),
        )
        for entry in json.loads((work_directory / INDEX_FILE_NAME).read_text())
        if entry["label"]["is_held_out"] == held_out
    ]
