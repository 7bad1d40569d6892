"""Training, calibration and export of the Chatterdex recognizer model."""
