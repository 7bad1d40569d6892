"""Write one frame per Dream World artwork above id 151 to <work-directory>/dream-world."""

import argparse
import io
import subprocess
from pathlib import Path

import numpy as np
from PIL import Image

from recognizer.constants import CREATURE_COUNT, FRAME_SIZE, Array
from recognizer.data.cache import read_cache
from recognizer.data.manifest import LabelledFrame, write_frames
from recognizer.scenes.backgrounds import BackgroundSampler
from recognizer.scenes.frames import compose_frame

FIRST_CREATURE_ID = 152


def render_svg(path: Path) -> Array:
    size = str(FRAME_SIZE)
    command = ["rsvg-convert", "--keep-aspect-ratio", "--width", size, "--height", size, str(path)]
    png = subprocess.run(command, capture_output=True, check=True).stdout
    return np.asarray(Image.open(io.BytesIO(png)).convert("RGBA"))


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--sprites-directory", type=Path, required=True)
    parser.add_argument("--work-directory", type=Path, required=True)
    arguments = parser.parse_args()
    random = np.random.default_rng(0)
    backgrounds = BackgroundSampler(read_cache(arguments.work_directory, held_out=True))
    directory = arguments.sprites_directory / "sprites/pokemon/other/dream-world"
    frames = (
        LabelledFrame(compose_frame(random, backgrounds, render_svg(path)), creature_id, "picture")
        for creature_id in range(FIRST_CREATURE_ID, CREATURE_COUNT + 1)
        if (path := directory / f"{creature_id}.svg").exists()
    )
    write_frames(arguments.work_directory / "dream-world", frames)


if __name__ == "__main__":
    main()
