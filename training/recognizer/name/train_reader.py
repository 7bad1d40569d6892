"""Train the name reader. Resumes from reader.pt if that file exists."""

from collections.abc import Sequence
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from recognizer.data.cache import read_cache
from recognizer.name.architecture import READER_STEP_COUNT
from recognizer.name.lexicon import BLANK, ENGLISH_LANGUAGE_ID, read_names
from recognizer.name.model import NameReader
from recognizer.name.rendering import HeaderRenderer
from recognizer.name.sampling import HeaderSample, HeaderSampler
from recognizer.schedule import configure_single_thread, create_training_parser, train_model

CHECKPOINT_FILE_NAME = "reader.pt"
BATCH_SIZE = 24
REAL_CARD_SHARE = 0.35
# Real cards have no character positions, so their share grows as the reader learns to align.
REAL_CARD_RAMP_PROGRESS = 0.1


def compute_reader_loss(log_probabilities: Tensor, samples: Sequence[HeaderSample]) -> Tensor:
    """Return the CTC loss plus the cross-entropy at the known character positions."""
    sequence_loss = functional.ctc_loss(
        log_probabilities.transpose(0, 1),
        torch.tensor([character for sample in samples for character in sample.characters]),
        torch.full((len(samples),), READER_STEP_COUNT),
        torch.tensor([len(sample.characters) for sample in samples]),
        BLANK,
        reduction="sum",
    )
    positions = [
        (index, step, character)
        for index, sample in enumerate(samples)
        for step, character in zip(sample.character_steps, sample.characters, strict=False)
    ]
    indices, steps, characters = torch.tensor(positions, dtype=torch.long).reshape(-1, 3).T
    position_loss = -log_probabilities[indices, steps, characters].sum()
    return (sequence_loss + 0.5 * position_loss) / len(samples)


def main() -> None:
    parser = create_training_parser(__doc__)
    parser.add_argument("--tables-directory", type=Path, required=True)
    parser.add_argument("--fonts-directory", type=Path, required=True)
    arguments = parser.parse_args()
    configure_single_thread()
    random = np.random.default_rng()
    english_names = read_names(arguments.tables_directory, {ENGLISH_LANGUAGE_ID})
    sampler = HeaderSampler(
        read_cache(arguments.work_directory),
        {name.creature_id: name.text for name in english_names},
        HeaderRenderer(arguments.fonts_directory, read_names(arguments.tables_directory), random),
        random,
    )
    model = NameReader()

    def compute_loss(progress: float) -> Tensor:
        real_card_share = REAL_CARD_SHARE * min(1, progress / REAL_CARD_RAMP_PROGRESS)
        samples = [sampler.sample_header(real_card_share) for _ in range(BATCH_SIZE)]
        headers = torch.from_numpy(np.stack([sample.pixels for sample in samples]))
        return compute_reader_loss(model(headers), samples)

    checkpoint_path = arguments.work_directory / CHECKPOINT_FILE_NAME
    train_model(model, compute_loss, checkpoint_path, arguments.minutes, learning_rate=3e-3)


if __name__ == "__main__":
    main()
