"""Manifests of labelled frames, in the format that the app's evaluation command reads."""

import csv
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image

from recognizer.constants import FRAME_SIZE, Array


@dataclass(frozen=True)
class LabelledFrame:
    pixels: Array
    creature_id: int
    domain: str


def read_frames(manifest_path: Path) -> list[LabelledFrame]:
    frames = []
    with manifest_path.open() as manifest:
        for row in csv.DictReader(manifest):
            with Image.open(manifest_path.parent / row["path"]) as image:
                pixels = np.asarray(image.convert("RGB").resize((FRAME_SIZE, FRAME_SIZE)))
            frames.append(LabelledFrame(pixels, int(row["creature_id"]), row["domain"]))
    return frames


def write_frames(output_directory: Path, frames: Iterable[LabelledFrame]) -> None:
    """Write `frames` as WebP files, and manifest.csv, to `output_directory`."""
    output_directory.mkdir(parents=True, exist_ok=True)
    with (output_directory / "manifest.csv").open("w", newline="") as manifest:
        writer = csv.writer(manifest, lineterminator="\n")
        writer.writerow(["path", "creature_id", "domain"])
        for index, frame in enumerate(frames):
            file_name = f"{index:04}.webp"
            Image.fromarray(frame.pixels).save(output_directory / file_name, quality=80, method=0)
            writer.writerow([file_name, frame.creature_id, frame.domain])
