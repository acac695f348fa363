{% for error in form.non_field_errors %}
  <p class="notice tone-danger" role="alert" tabindex="-1">{% icon "circle-exclamation" %}{{ error }}</p>
{% endfor %}
