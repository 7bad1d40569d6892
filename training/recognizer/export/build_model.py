"""Calibrate the combined model on the held-out frames and write it as a float16 TFLite file."""

import argparse
from collections.abc import Callable
from pathlib import Path

import numpy as np
import tensorflow as tf

from recognizer.constants import FRAME_SIZE
from recognizer.data.manifest import read_frames
from recognizer.export.fusion import fit_fusion, fuse_branches
from recognizer.export.lexicon_graph import score_creatures
from recognizer.export.name_graph import read_characters
from recognizer.export.picture_graph import classify_views
from recognizer.name.lexicon import read_names

INPUT_SIGNATURE = [tf.TensorSpec((1, FRAME_SIZE, FRAME_SIZE, 3), tf.uint8, "frame")]


def convert_function(function: Callable[[tf.Tensor], tf.Tensor]) -> bytes:
    graph = tf.function(function, input_signature=INPUT_SIGNATURE, autograph=False)
    converter = tf.lite.TFLiteConverter.from_concrete_functions(
        [graph.get_concrete_function()], graph
    )
    converter.optimizations = [tf.lite.Optimize.DEFAULT]
    converter.target_spec.supported_types = [tf.float16]
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
    return bytes(converter.convert())


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--work-directory", type=Path, required=True)
    parser.add_argument("--tables-directory", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()
    tf.config.threading.set_intra_op_parallelism_threads(1)
    weights = dict(np.load(arguments.work_directory / "weights.npz"))
    names = read_names(arguments.tables_directory)

    def run_branches(pixels: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        frame = tf.cast(pixels, tf.float32) / 128 - 1
        return classify_views(frame, weights), score_creatures(
            read_characters(frame, weights), names
        )

    frames = read_frames(arguments.work_directory / "calibration/manifest.csv")
    run_graph = tf.function(run_branches, input_signature=INPUT_SIGNATURE, autograph=False)
    view_logits, name_scores = zip(
        *(run_graph(frame.pixels[None]) for frame in frames), strict=True
    )
    creature_ids = np.array([frame.creature_id for frame in frames])
    parameters = fit_fusion(np.stack(view_logits), np.stack(name_scores), creature_ids)
    for name, value in parameters.items():
        print(name, value)

    def recognise_frame(pixels: tf.Tensor) -> tf.Tensor:
        logits, scores = run_branches(pixels)
        return tf.nn.softmax(fuse_branches(logits[None], scores[None], parameters))

    arguments.output.write_bytes(convert_function(recognise_frame))


if __name__ == "__main__":
    main()
