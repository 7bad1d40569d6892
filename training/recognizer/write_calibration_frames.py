"""Write frames of the held-out training images to <work-directory>/calibration."""

import argparse
from pathlib import Path

import numpy as np

from recognizer.data.cache import read_cache
from recognizer.data.manifest import LabelledFrame, write_frames
from recognizer.scenes.backgrounds import BackgroundSampler
from recognizer.scenes.frames import compose_frame

# The scarce domains are repeated so that each domain has a similar weight in the fit.
FRAMES_PER_IMAGE = {"card": 2, "picture": 1, "none": 2, "toy": 5, "drawing": 5}


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--work-directory", type=Path, required=True)
    arguments = parser.parse_args()
    random = np.random.default_rng(0)
    images = read_cache(arguments.work_directory, held_out=True)
    backgrounds = BackgroundSampler(images)
    frames = (
        LabelledFrame(
            compose_frame(random, backgrounds, image.pixels),
            image.label.creature_id,
            image.label.domain,
        )
        for image in images
        for _ in range(FRAMES_PER_IMAGE[image.label.domain])
    )
    write_frames(arguments.work_directory / "calibration", frames)


if __name__ == "__main__":
    main()
