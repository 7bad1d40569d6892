"""Source images, creature names and the decoded image cache."""
