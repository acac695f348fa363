<p class="notice tone-danger" role="alert">{% icon "circle-exclamation" %}{{ message }}</p>
