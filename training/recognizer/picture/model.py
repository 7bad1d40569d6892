"""MobileNetV2 with a normalised linear head."""

from collections.abc import Mapping

import torch
from torch import Tensor, nn
from torch.nn import functional

from recognizer.constants import CLASS_COUNT, Array
from recognizer.picture.architecture import FEATURE_COUNT, Block, Convolution, list_blocks

INITIAL_LOGIT_DEVIATION = 1.2


class ConvolutionLayer(nn.Module):
    """Convolution with TensorFlow's SAME padding, BatchNorm and an optional ReLU6."""

    def __init__(self, specification: Convolution) -> None:
        super().__init__()
        self.specification = specification
        self.convolution = nn.Conv2d(
            specification.input_channels,
            specification.output_channels,
            specification.kernel_size,
            specification.stride,
            padding=specification.kernel_size // 2 if specification.stride == 1 else 0,
            groups=specification.input_channels if specification.is_depthwise else 1,
            bias=False,
        )
        self.normalisation = nn.BatchNorm2d(specification.output_channels, momentum=0.03)

    def pad_inputs(self, inputs: Tensor) -> Tensor:
        return functional.pad(inputs, (0, 1, 0, 1)) if self.specification.stride == 2 else inputs

    def forward(self, inputs: Tensor) -> Tensor:
        inputs = self.pad_inputs(inputs)
        convolution = self.convolution
        outputs: Tensor
        if self.training:
            outputs = self.normalisation(convolution(inputs))
        else:
            weight, bias = self.fold_normalisation()
            outputs = functional.conv2d(
                inputs, weight, bias, convolution.stride, convolution.padding, 1, convolution.groups
            )
        if not self.specification.has_activation:
            return outputs
        # With autograd, an in-place ReLU6 would copy its input.
        return functional.relu6(outputs, inplace=not outputs.requires_grad)

    def fold_normalisation(self) -> tuple[Tensor, Tensor]:
        """Return the weight and bias of the equivalent convolution without BatchNorm."""
        state = self.normalisation.state_dict()
        scale = state["weight"] / (state["running_var"] + self.normalisation.eps).sqrt()
        weight = self.convolution.weight.detach() * scale[:, None, None, None]
        return weight, state["bias"] - state["running_mean"] * scale

    @torch.no_grad()
    def load_folded_weights(self, weight: Tensor, bias: Tensor, inputs: Tensor) -> None:
        """Reproduce `weight` and `bias` with unit-norm filters and the statistics of `inputs`."""
        norms = weight.flatten(1).norm(dim=1).clamp_min(1e-6)
        self.convolution.weight.copy_(weight / norms[:, None, None, None])
        variance, mean = torch.var_mean(self.convolution(self.pad_inputs(inputs)), (0, 2, 3))
        state = self.normalisation.state_dict()
        state["running_mean"].copy_(mean)
        state["running_var"].copy_(variance)
        state["weight"].copy_(norms * (variance + self.normalisation.eps).sqrt())
        state["bias"].copy_(bias + norms * mean)


class ConvolutionBlock(nn.Module):
    def __init__(self, specification: Block) -> None:
        super().__init__()
        self.is_residual = specification.is_residual
        self.layers = nn.Sequential(*map(ConvolutionLayer, specification.convolutions))

    def forward(self, inputs: Tensor) -> Tensor:
        outputs: Tensor = self.layers(inputs)
        return inputs + outputs if self.is_residual else outputs


def list_layers(module: nn.Module) -> list[ConvolutionLayer]:
    return [layer for layer in module.modules() if isinstance(layer, ConvolutionLayer)]


def normalise_images(images: Tensor) -> Tensor:
    """Convert uint8 NHWC `images` to channels-last NCHW floats in [-1, 1)."""
    return images.permute(0, 3, 1, 2).float() / 128 - 1


class PictureModel(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.blocks = nn.Sequential(*map(ConvolutionBlock, list_blocks()))
        self.feature_normalisation = nn.BatchNorm1d(FEATURE_COUNT, momentum=0.03, affine=False)
        self.dropout = nn.Dropout(0.15)
        self.head = nn.Linear(FEATURE_COUNT, CLASS_COUNT)

    def extract_features(self, images: Tensor) -> Tensor:
        feature_maps: Tensor = self.blocks(normalise_images(images))
        return feature_maps.mean((2, 3))

    def forward(self, images: Tensor) -> Tensor:
        features = self.feature_normalisation(self.extract_features(images))
        logits: Tensor = self.head(self.dropout(features))
        return logits

    def freeze_blocks(self, frozen_block_count: int) -> None:
        """Enter training mode with the first `frozen_block_count` blocks fixed."""
        self.train()
        for index, block in enumerate(self.blocks):
            block.train(index >= frozen_block_count)
            block.requires_grad_(index >= frozen_block_count)

    @torch.no_grad()
    def load_imagenet_weights(self, arrays: Mapping[str, Array], images: Tensor) -> None:
        self.eval()
        block_inputs = normalise_images(images)
        index = 0
        for block in self.blocks:
            inputs = block_inputs
            for layer in list_layers(block):
                weight, bias = arrays[f"weight_{index}"], arrays[f"bias_{index}"]
                layer.load_folded_weights(torch.tensor(weight), torch.tensor(bias), inputs)
                inputs = layer(inputs)
                index += 1
            block_inputs = block(block_inputs)

    @torch.no_grad()
    def initialise_head(self, features: Tensor, labels: Tensor) -> None:
        """Fit the head to `features` by linear discriminant analysis with shrinkage."""
        variance, mean = torch.var_mean(features, 0)
        state = self.feature_normalisation.state_dict()
        state["running_mean"].copy_(mean)
        state["running_var"].copy_(variance)
        features = (features - mean) / (variance + self.feature_normalisation.eps).sqrt()
        counts = torch.bincount(labels, minlength=CLASS_COUNT).clamp_min(1)
        class_means = torch.zeros(CLASS_COUNT, FEATURE_COUNT).index_add(0, labels, features)
        class_means /= counts[:, None]
        covariance = torch.cov((features - class_means[labels]).T) + 0.5 * torch.eye(FEATURE_COUNT)
        weight = torch.linalg.solve(covariance, class_means.T).T
        # Discriminant biases from a few samples per class are too noisy, so only directions remain.
        weight = functional.normalize(weight)
        self.head.weight.copy_(weight * INITIAL_LOGIT_DEVIATION / (features @ weight.T).std())
        self.head.bias.zero_()
