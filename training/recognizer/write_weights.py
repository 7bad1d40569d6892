"""Fold BatchNorm into the three checkpoints and write weights.npz for the export environment."""

import argparse
from collections.abc import Iterator
from pathlib import Path
from typing import Any

import numpy as np
from torch import Tensor, nn
from torch.nn.utils.fusion import fuse_conv_bn_eval

from recognizer.name import train_locator, train_reader
from recognizer.name.model import HeaderLocator, NameReader
from recognizer.picture import train as train_picture
from recognizer.picture.model import PictureModel, list_layers
from recognizer.schedule import load_checkpoint


def fold_picture_model(model: PictureModel) -> Iterator[tuple[Tensor, Tensor]]:
    yield from (layer.fold_normalisation() for layer in list_layers(model))
    state = model.feature_normalisation.state_dict()
    weight = model.head.weight / (state["running_var"] + model.feature_normalisation.eps).sqrt()
    yield weight[..., None, None], model.head.bias - weight @ state["running_mean"]


def fold_name_model(model: HeaderLocator | NameReader) -> Iterator[tuple[Tensor, Tensor]]:
    convolutions = [module for module in model.modules() if isinstance(module, nn.Conv2d)]
    normalisations = [module for module in model.modules() if isinstance(module, nn.BatchNorm2d)]
    for convolution in [*map(fuse_conv_bn_eval, convolutions, normalisations), model.head]:
        state = convolution.state_dict()
        yield state["weight"], state["bias"]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--work-directory", type=Path, required=True)
    work_directory = parser.parse_args().work_directory
    picture, locator, reader = PictureModel().eval(), HeaderLocator().eval(), NameReader().eval()
    load_checkpoint(work_directory / train_picture.CHECKPOINT_FILE_NAME, picture)
    load_checkpoint(work_directory / train_locator.CHECKPOINT_FILE_NAME, locator)
    load_checkpoint(work_directory / train_reader.CHECKPOINT_FILE_NAME, reader)
    networks = {
        "picture": fold_picture_model(picture),
        "locator": fold_name_model(locator),
        "reader": fold_name_model(reader),
    }
    arrays: dict[str, Any] = {}
    for network, layers in networks.items():
        for index, (weight, bias) in enumerate(layers):
            # TensorFlow's axis order is height, width, input channel, output channel.
            arrays[f"{network}_weight_{index}"] = weight.detach().permute(2, 3, 1, 0).numpy()
            arrays[f"{network}_bias_{index}"] = bias.detach().numpy()
    np.savez(work_directory / "weights.npz", **arrays)


if __name__ == "__main__":
    main()
