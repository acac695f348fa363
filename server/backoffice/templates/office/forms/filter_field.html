<div class="filter filter-{{ field.widget_type }}">
  <div class="filter-control">
    {% if field.widget_type == "search" %}{% icon "magnifying-glass" %}{% elif field.widget_type == "personpicker" %}{% icon "user" %}{% endif %}
    <label for="{{ field.auto_id }}" {% if field.widget_type == "search" or field.widget_type == "select" or field.widget_type == "personpicker" %}class="visually-hidden"{% endif %}>{{ field.label }}</label>
    {{ field }}
  </div>
  {% include "office/forms/field_messages.html" %}
</div>
