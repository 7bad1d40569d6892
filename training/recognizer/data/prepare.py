"""Decode the artwork, the collected images and the backgrounds into the image cache."""

import argparse
import csv
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from multiprocessing import Pool
from pathlib import Path

import cv2

from recognizer.constants import CREATURE_COUNT, NO_CREATURE
from recognizer.data.cache import CachedImage, ImageLabel, write_cache
from recognizer.data.images import decode_rgba, resize_to_fit, trim_transparency

# Dream World is absent on purpose: it is the test set for unseen artwork.
ARTWORK_DIRECTORIES = {
    "official": "other/official-artwork",
    "home": "other/home",
    "showdown": "other/showdown",
    "black_white": ".",
    "platinum": "versions/generation-iv/platinum",
    "heartgold": "versions/generation-iv/heartgold-soulsilver",
    "x_y": "versions/generation-vi/x-y",
    "brilliant_diamond": "versions/generation-viii/brilliant-diamond-shining-pearl",
    "scarlet_violet": "versions/generation-ix/scarlet-violet",
}
ARTWORK_SIZE = 176
COLLECTED_SIZE = 384
MINIMUM_BACKGROUND_BYTES = 20_000
HELD_OUT_PERCENT = 6


@dataclass(frozen=True)
class Source:
    path: Path
    label: ImageLabel
    maximum_side: int
    frame_position: float = 0


def list_artwork(sprites_directory: Path, tables_directory: Path) -> Iterator[Source]:
    with (tables_directory / "pokemon.csv").open() as table:
        species_ids = {row["id"]: int(row["species_id"]) for row in csv.DictReader(table)}
    for subset, directory in ARTWORK_DIRECTORIES.items():
        for path in sorted((sprites_directory / "sprites/pokemon" / directory).glob("*.*")):
            pokemon_id, _, form = path.stem.partition("-")
            if pokemon_id not in species_ids:
                continue
            is_alternate_form = bool(form) or int(pokemon_id) > CREATURE_COUNT
            label = ImageLabel(species_ids[pokemon_id], "artwork", subset, is_alternate_form)
            for frame_position in (0, 0.4) if path.suffix == ".gif" else (0,):
                yield Source(path, label, ARTWORK_SIZE, frame_position)


def list_collected_images(manifest_path: Path) -> Iterator[Source]:
    with manifest_path.open() as manifest:
        for row in csv.DictReader(manifest):
            is_held_out = zlib.crc32(row["path"].encode()) % 100 < HELD_OUT_PERCENT
            label = ImageLabel(
                int(row["creature_id"]), row["domain"], row["subset"], is_held_out=is_held_out
            )
            yield Source(manifest_path.parent / row["path"], label, COLLECTED_SIZE)


def list_backgrounds(directory: Path) -> Iterator[Source]:
    for path in sorted(directory.rglob("*")):
        is_image = path.suffix in {".jpg", ".png"} and path.is_file() and not path.is_symlink()
        if is_image and path.stat().st_size > MINIMUM_BACKGROUND_BYTES:
            yield Source(path, ImageLabel(NO_CREATURE, "background", "debian"), COLLECTED_SIZE)


def decode_source(source: Source) -> CachedImage:
    pixels = decode_rgba(source.path, source.frame_position)
    if source.label.domain in {"background", "card"}:
        pixels = cv2.cvtColor(pixels, cv2.COLOR_RGBA2RGB)
    else:
        pixels = trim_transparency(pixels)
    if max(pixels.shape) > source.maximum_side:
        pixels = resize_to_fit(pixels, source.maximum_side)
    return CachedImage(source.label, pixels)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--sprites-directory", type=Path, required=True)
    parser.add_argument("--tables-directory", type=Path, required=True)
    parser.add_argument("--backgrounds-directory", type=Path, required=True)
    parser.add_argument("--manifest", type=Path, required=True)
    parser.add_argument("--work-directory", type=Path, required=True)
    arguments = parser.parse_args()
    sources = [
        *list_artwork(arguments.sprites_directory, arguments.tables_directory),
        *list_collected_images(arguments.manifest),
        *list_backgrounds(arguments.backgrounds_directory),
    ]
    arguments.work_directory.mkdir(parents=True, exist_ok=True)
    with Pool() as pool:
        image_count = write_cache(arguments.work_directory, pool.imap(decode_source, sources, 32))
    print(f"Cached {image_count} images")


if __name__ == "__main__":
    main()
