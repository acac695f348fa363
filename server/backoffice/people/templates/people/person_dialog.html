{% extends "office/dialog.html" %}

{% block title %}{% if person %}{% translate "Edit details" %}{% else %}{% translate "Invite person" %}{% endif %}{% endblock %}
{% block subtitle %}{{ person.full_name }}{% endblock %}
{% block submit_label %}{% if person %}{{ block.super }}{% else %}{% translate "Add person" %}{% endif %}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  <div class="field-row">{{ form.first_name.as_field_group }}{{ form.last_name.as_field_group }}</div>
  {{ form.email.as_field_group }}
  <div class="field-row">{{ form.role.as_field_group }}{{ form.language.as_field_group }}</div>
  <div class="field-row">{{ form.trade.as_field_group }}{{ form.employee_number.as_field_group }}</div>
  {{ form.phone.as_field_group }}
  {% if form.projects|length %}{{ form.projects.as_field_group }}{% endif %}
{% endblock %}
