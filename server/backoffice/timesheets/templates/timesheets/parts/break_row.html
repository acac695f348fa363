<div class="break-row" data-formset-row>
  {{ break_form.type.as_field_group }}
  {{ break_form.start.as_field_group }}
  {{ break_form.end.as_field_group }}
  <button class="icon-button" type="button" data-remove-row aria-label="{% translate 'Remove break' %}">{% icon "trash-can" %}</button>
  {% for field in break_form.list_visible_fold_fields %}{{ field.as_field_group }}{% endfor %}
</div>
