"""Modules that run in the TensorFlow environment and do not import PyTorch."""
