{% extends "office/dialog.html" %}

{% block title %}{% translate "Change overtime rules" %}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  <fieldset>
    <legend>{% translate "Start from a preset" %}</legend>
    <div class="cluster">
      {% for preset in presets %}
        <button id="preset-{{ preset }}" class="button small" type="button" hx-get="{{ request.path }}?preset={{ preset }}" hx-include="#id_effective_from" hx-target="#dialog">{{ preset|capfirst }}</button>
      {% endfor %}
    </div>
  </fieldset>
  <div class="field">
    <div class="field-row">
      {{ form.weekly_ot_hours.as_field_group }}{{ form.daily_ot_hours.as_field_group }}{{ form.daily_double_time_hours.as_field_group }}
    </div>
    <small>{% translate "In hours. Leave a daily limit empty if there is none." %}</small>
  </div>
  {{ form.seventh_day_rule.as_field_group }}
  {{ form.effective_from.as_field_group }}
{% endblock %}
