{% if field.use_fieldset %}
  <fieldset class="field choices" {% if field.aria_describedby %}aria-describedby="{{ field.aria_describedby }}"{% endif %}>
    <legend>{{ field.label }}</legend>
    {{ field }}
    {% include "office/forms/field_messages.html" %}
  </fieldset>
{% else %}
  <div class="field">
    {% if field.widget_type == "checkbox" %}
      <label class="choice">{{ field }}{{ field.label }}</label>
    {% else %}
      <label for="{{ field.auto_id }}">{{ field.label }}</label>
      {{ field }}
    {% endif %}
    {% include "office/forms/field_messages.html" %}
  </div>
{% endif %}
