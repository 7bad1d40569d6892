"""The picture branch: a MobileNetV2 classifier."""
