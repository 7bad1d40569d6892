"""Dequantise the convolutions of Google's ImageNet MobileNetV2 into an .npz file."""

import argparse
from pathlib import Path
from typing import Any

import numpy as np
from tensorflow.lite.python import schema_py_generated as schema

from recognizer.constants import Array

BACKBONE_CONVOLUTION_COUNT = 52


def dequantise_tensor(model: Any, tensor_index: int) -> Array:
    tensor = model.subgraphs[0].tensors[tensor_index]
    dtype = np.uint8 if tensor.type == schema.TensorType.UINT8 else np.int32
    values = np.frombuffer(bytes(model.buffers[tensor.buffer].data), dtype).reshape(tensor.shape)
    scale, zero_point = tensor.quantization.scale[0], tensor.quantization.zeroPoint[0]
    return np.asarray((values.astype(np.float64) - zero_point) * scale, np.float32)


def read_convolutions(model_path: Path) -> dict[str, Any]:
    """Return `weight_<index>` in PyTorch's axis order and `bias_<index>` for each convolution."""
    model = schema.ModelT.InitFromPackedBuf(model_path.read_bytes(), 0)
    axis_orders = {
        schema.BuiltinOperator.CONV_2D: (0, 3, 1, 2),
        schema.BuiltinOperator.DEPTHWISE_CONV_2D: (3, 0, 1, 2),
    }
    convolutions = []
    for operator in model.subgraphs[0].operators:
        code = model.operatorCodes[operator.opcodeIndex]
        axis_order = axis_orders.get(max(code.builtinCode, code.deprecatedBuiltinCode))
        if axis_order:
            weight = dequantise_tensor(model, operator.inputs[1]).transpose(axis_order)
            convolutions.append((weight, dequantise_tensor(model, operator.inputs[2])))
    arrays = {}
    for index, (weight, bias) in enumerate(convolutions[:BACKBONE_CONVOLUTION_COUNT]):
        arrays[f"weight_{index}"] = weight
        arrays[f"bias_{index}"] = bias
    return arrays


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--model", type=Path, required=True)
    parser.add_argument("--work-directory", type=Path, required=True)
    arguments = parser.parse_args()
    np.savez(arguments.work_directory / "imagenet.npz", **read_convolutions(arguments.model))


if __name__ == "__main__":
    main()
