"""Print a TFLite model's accuracy on a manifest and write contact sheets of its misses."""

import argparse
from collections.abc import Sequence
from pathlib import Path

import numpy as np
import tensorflow as tf
from PIL import Image, ImageDraw

from recognizer.constants import Array
from recognizer.data.manifest import LabelledFrame, read_frames

TILE_SIZE = 176
COLUMN_COUNT = 9
DETECTION_CONFIDENCE = 0.5
AUTO_OPEN_CONFIDENCE = 0.8


def run_model(model_path: Path, frames: Sequence[LabelledFrame]) -> Array:
    interpreter = tf.lite.Interpreter(str(model_path), num_threads=1)
    interpreter.allocate_tensors()
    outputs = []
    for frame in frames:
        interpreter.set_tensor(interpreter.get_input_details()[0]["index"], frame.pixels[None])
        interpreter.invoke()
        outputs.append(interpreter.get_tensor(interpreter.get_output_details()[0]["index"])[0])
    return np.stack(outputs)


def write_contact_sheet(path: Path, tiles: Sequence[tuple[Array, str]]) -> None:
    row_count = len(tiles) // COLUMN_COUNT + 1
    sheet = Image.new("RGB", (COLUMN_COUNT * TILE_SIZE, row_count * TILE_SIZE))
    for index, (pixels, caption) in enumerate(tiles):
        tile = Image.fromarray(pixels).resize((TILE_SIZE, TILE_SIZE))
        ImageDraw.Draw(tile).text(
            (2, 0), caption, font_size=15, stroke_width=2, stroke_fill="black"
        )
        sheet.paste(tile, (index % COLUMN_COUNT * TILE_SIZE, index // COLUMN_COUNT * TILE_SIZE))
    sheet.save(path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--model", type=Path, required=True)
    parser.add_argument("--manifest", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, required=True)
    arguments = parser.parse_args()
    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    frames = read_frames(arguments.manifest)
    creature_probabilities = run_model(arguments.model, frames)[:, 1:]
    guesses = np.argsort(-creature_probabilities, 1)[:, :3] + 1
    confidences = creature_probabilities.max(1)
    matches = guesses == np.array([[frame.creature_id] for frame in frames])
    is_detected = confidences >= DETECTION_CONFIDENCE
    domains = np.array([frame.domain for frame in frames])
    is_missed = np.where(domains == "none", is_detected, ~matches[:, 0])
    for domain in np.unique(domains):
        in_domain = domains == domain
        top_1, top_3 = matches[in_domain, 0].mean(), matches[in_domain].any(1).mean()
        detected = is_detected[in_domain].mean()
        print(f"{domain:8} top-1 {top_1:.1%}, top-3 {top_3:.1%}, detected {detected:.1%}")
        tiles = [
            (frame.pixels, f"{frame.creature_id} as {guesses[index, 0]}, {confidences[index]:.2f}")
            for index, frame in enumerate(frames)
            if in_domain[index] and is_missed[index]
        ]
        write_contact_sheet(arguments.output_directory / f"{domain}.png", tiles)
    print(f"auto-open precision {matches[confidences >= AUTO_OPEN_CONFIDENCE, 0].mean():.1%}")


if __name__ == "__main__":
    main()
