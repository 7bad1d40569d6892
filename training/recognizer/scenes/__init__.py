"""Synthesis of simulated camera frames."""
