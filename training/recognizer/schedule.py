"""A training schedule driven by elapsed time, with resumable checkpoints."""

import argparse
import time
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from statistics import fmean

import cv2
import torch
from torch import Tensor, nn

WARM_UP_STEP_COUNT = 80
DECAY_START = 0.35
CHECKPOINT_INTERVAL_SECONDS = 120
CHECKPOINT_INTERVAL_STEPS = 250


@dataclass(frozen=True)
class Schedule:
    """Progress runs from `initial_progress` to 1 in `duration_seconds`."""

    duration_seconds: float
    initial_progress: float
    start_time: float = field(default_factory=time.monotonic)

    def get_progress(self) -> float:
        elapsed_fraction = (time.monotonic() - self.start_time) / self.duration_seconds
        return min(1, self.initial_progress + (1 - self.initial_progress) * elapsed_fraction)

    def set_learning_rate(self, optimiser: torch.optim.Optimizer, step: int) -> None:
        """Apply a linear warm-up, a constant phase and a linear decay to zero."""
        warm_up = min(1, (step + 1) / WARM_UP_STEP_COUNT)
        decay = min(1, (1 - self.get_progress()) / (1 - DECAY_START))
        for group in optimiser.param_groups:
            group["lr"] = group.setdefault("peak_lr", group["lr"]) * warm_up * decay


def create_training_parser(description: str | None) -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(description=description)
    parser.add_argument("--work-directory", type=Path, required=True)
    parser.add_argument(
        "--minutes", type=float, required=True, help="time to spend on the remaining schedule"
    )
    return parser


def configure_single_thread() -> None:
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    cv2.setNumThreads(0)


def save_checkpoint(path: Path, model: nn.Module, progress: float) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save({"model": model.state_dict(), "progress": progress}, temporary_path)
    temporary_path.replace(path)


def load_checkpoint(path: Path, model: nn.Module) -> float:
    """Load the weights at `path` into `model` and return the saved progress."""
    checkpoint = torch.load(path)
    model.load_state_dict(checkpoint["model"])
    return float(checkpoint["progress"])


def train_model(
    model: nn.Module,
    compute_loss: Callable[[float], Tensor],
    checkpoint_path: Path,
    minutes: float,
    learning_rate: float,
) -> None:
    """Minimise `compute_loss(progress)` in this process, resuming from `checkpoint_path`.

    A finished checkpoint is trained further, from the start of the learning rate decay.
    """
    progress = load_checkpoint(checkpoint_path, model) if checkpoint_path.exists() else 0
    schedule = Schedule(minutes * 60, progress if progress < 1 else DECAY_START)
    optimiser = torch.optim.AdamW(model.parameters(), learning_rate, weight_decay=0.05, fused=True)
    losses = []
    step = 0
    while (progress := schedule.get_progress()) < 1:
        schedule.set_learning_rate(optimiser, step)
        optimiser.zero_grad()
        loss = compute_loss(progress)
        loss.backward()
        nn.utils.clip_grad_norm_(model.parameters(), 5)
        optimiser.step()
        losses.append(loss.item())
        step += 1
        if step % CHECKPOINT_INTERVAL_STEPS == 0:
            print(f"{progress:.1%}, step {step}, loss {fmean(losses):.3f}", flush=True)
            losses.clear()
            save_checkpoint(checkpoint_path, model, progress)
    save_checkpoint(checkpoint_path, model, 1)
