"""Fine-tune the picture branch. Resumes from picture.pt if that file exists."""

import time
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch.multiprocessing.spawn import start_processes
from torch.nn import functional

from recognizer.data.cache import read_cache
from recognizer.picture.model import PictureModel
from recognizer.picture.sampling import SceneSampler
from recognizer.schedule import (
    CHECKPOINT_INTERVAL_SECONDS,
    Schedule,
    configure_single_thread,
    create_training_parser,
    load_checkpoint,
    save_checkpoint,
)

CHECKPOINT_FILE_NAME = "picture.pt"
BATCH_SIZE = 32
BATCHES_PER_STEP = 2
LOG_INTERVAL_STEPS = 100


@dataclass(frozen=True)
class Stage:
    end_progress: float
    image_size: int
    frozen_block_count: int


STAGES = (Stage(0.15, 96, 7), Stage(0.5, 128, 7), Stage(0.88, 128, 4), Stage(1, 128, 0))


def initialise_model(model: PictureModel, work_directory: Path) -> None:
    """Load the ImageNet weights and fit the head on a few scenes of each creature."""
    sampler = SceneSampler(read_cache(work_directory), np.random.default_rng())
    size = STAGES[0].image_size
    model.load_imagenet_weights(
        np.load(work_directory / "imagenet.npz"), sampler.sample_batch(128, size)[0]
    )
    images = [
        image
        for image in sampler.images
        if image.label.subset in {"official", "home"} and not image.label.is_alternate_form
    ] * 2
    images += [image for image in sampler.images if image.label.subset == "room"][:BATCH_SIZE]
    features, labels = [], []
    with torch.no_grad():
        for start in range(0, len(images), BATCH_SIZE):
            scenes, creature_ids = sampler.compose_batch(images[start : start + BATCH_SIZE], size)
            features.append(model.extract_features(scenes))
            labels.append(creature_ids)
    model.initialise_head(torch.cat(features), torch.cat(labels))


def create_optimiser(model: PictureModel) -> torch.optim.Optimizer:
    parameters = list(model.blocks.parameters())
    groups = [
        {"params": [tensor for tensor in parameters if tensor.ndim > 1], "lr": 6e-4},
        {"params": [tensor for tensor in parameters if tensor.ndim == 1], "weight_decay": 0},
        {"params": model.head.parameters(), "lr": 6e-4},
    ]
    return torch.optim.AdamW(groups, lr=1e-3, weight_decay=0.05, fused=True)


def run_worker(index: int, model: PictureModel, work_directory: Path, schedule: Schedule) -> None:
    """Update the shared `model` without locks (Hogwild), which scales better than threads."""
    configure_single_thread()
    sampler = SceneSampler(read_cache(work_directory), np.random.default_rng())
    optimiser = create_optimiser(model)
    losses: list[float] = []
    step = 0
    while (progress := schedule.get_progress()) < 1:
        stage = next(stage for stage in STAGES if progress < stage.end_progress)
        model.freeze_blocks(stage.frozen_block_count)
        schedule.set_learning_rate(optimiser, step)
        optimiser.zero_grad()
        for _ in range(BATCHES_PER_STEP):
            scenes, creature_ids = sampler.sample_batch(BATCH_SIZE, stage.image_size)
            loss = functional.cross_entropy(model(scenes), creature_ids, label_smoothing=0.1)
            loss.backward()
            losses.append(loss.item())
        optimiser.step()
        step += 1
        if step % LOG_INTERVAL_STEPS == 0:
            scene_count = step * BATCH_SIZE * BATCHES_PER_STEP
            summary = f"{progress:.1%}, {scene_count} scenes, loss {np.mean(losses):.3f}"
            print(f"{time.strftime('%X')} worker {index}: {summary}", flush=True)
            losses.clear()


def main() -> None:
    parser = create_training_parser(__doc__)
    parser.add_argument("--worker-count", type=int, default=2)
    arguments = parser.parse_args()
    configure_single_thread()
    checkpoint_path = arguments.work_directory / CHECKPOINT_FILE_NAME
    model = PictureModel()
    if not checkpoint_path.exists():
        initialise_model(model, arguments.work_directory)
        save_checkpoint(checkpoint_path, model, 0)
    schedule = Schedule(arguments.minutes * 60, load_checkpoint(checkpoint_path, model))
    worker_arguments = (model.share_memory(), arguments.work_directory, schedule)
    workers = start_processes(run_worker, worker_arguments, arguments.worker_count, join=False)
    while not workers.join(CHECKPOINT_INTERVAL_SECONDS):
        save_checkpoint(checkpoint_path, model, schedule.get_progress())
    save_checkpoint(checkpoint_path, model, 1)


if __name__ == "__main__":
    main()
