{% extends "office/dialog.html" %}

{% block dialog_class %}wide{% endblock %}
{% block title %}{% if entry %}{% translate "Edit time" %}{% else %}{% translate "Add time" %}{% endif %}{% endblock %}
{% block subtitle %}{% if entry %}{{ entry.user.full_name }} · {% endif %}{{ request.user.company.time_zone|zone_name }}{% endblock %}

{% block content %}
  {% include "office/forms/errors.html" %}
  {% if entry %}{% include "timesheets/parts/version.html" %}{% else %}{{ form.person.as_field_group }}{% endif %}
  <div class="field-row">{{ form.project.as_field_group }}{{ form.cost_code.as_field_group }}</div>
  <div class="field-row">
    {{ form.in_date.as_field_group }}{{ form.in_time.as_field_group }}{{ form.out_time.as_field_group }}{{ form.out_date.as_field_group }}
  </div>
  {% for field in form.list_visible_fold_fields %}{{ field.as_field_group }}{% endfor %}

  <div data-formset>
    {{ form.break_forms.management_form }}
    {% for error in form.break_forms.non_form_errors %}<p class="field-error" role="alert">{{ error }}</p>{% endfor %}
    {% for break_form in form.break_forms %}
      {# A removed row posts no type. #}
      {% if break_form.type.value %}{% include "timesheets/parts/break_row.html" %}{% endif %}
    {% endfor %}
    <template>{% include "timesheets/parts/break_row.html" with break_form=form.break_forms.empty_form %}</template>
    <button class="link-button" type="button" data-add-row>{% icon "plus" %}{% translate "Add break" %}</button>
  </div>

  {{ form.edit_reason.as_field_group }}
{% endblock %}
