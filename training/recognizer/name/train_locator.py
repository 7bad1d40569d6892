"""Train the header locator. Resumes from locator.pt if that file exists."""

import numpy as np
import torch
from torch import Tensor

from recognizer.data.cache import read_cache
from recognizer.name.architecture import LOCATOR_GRID_SIZE, LOCATOR_OUTPUT_SCALE
from recognizer.name.model import HeaderLocator
from recognizer.name.sampling import CardFrameSampler
from recognizer.schedule import configure_single_thread, create_training_parser, train_model

CHECKPOINT_FILE_NAME = "locator.pt"
BATCH_SIZE = 24
TARGET_SIGMA = 0.045


def compute_locator_loss(outputs: Tensor, geometries: Tensor) -> Tensor:
    """Classify the cell at the header's centre and regress the geometry from the cells near it."""
    coordinates = (torch.arange(LOCATOR_GRID_SIZE) + 0.5) / LOCATOR_GRID_SIZE
    cell_centres = torch.cartesian_prod(coordinates, coordinates).flip(1)
    targets = geometries[:, None].repeat(1, len(cell_centres), 1)
    targets[..., :2] -= cell_centres
    cell_weights = (-targets[..., :2].square().sum(2) / (2 * TARGET_SIGMA**2)).softmax(1)
    errors = (outputs[..., 1:] - targets / LOCATOR_OUTPUT_SCALE).abs().sum(2)
    return (cell_weights * (2 * errors - outputs[..., 0].log_softmax(1))).sum(1).mean()


def main() -> None:
    arguments = create_training_parser(__doc__).parse_args()
    configure_single_thread()
    sampler = CardFrameSampler(read_cache(arguments.work_directory), np.random.default_rng())
    model = HeaderLocator()

    def compute_loss(_progress: float) -> Tensor:
        frames, geometries = zip(*(sampler.sample_frame() for _ in range(BATCH_SIZE)), strict=True)
        outputs = model(torch.from_numpy(np.stack(frames)))
        return compute_locator_loss(outputs, torch.from_numpy(np.stack(geometries)))

    checkpoint_path = arguments.work_directory / CHECKPOINT_FILE_NAME
    train_model(model, compute_loss, checkpoint_path, arguments.minutes, learning_rate=4e-3)


if __name__ == "__main__":
    main()
