{% if form.has_version_conflict %}
  <input type="hidden" name="version" value="{{ entry.version }}">
  <div class="notice tone-warning version-conflict" role="alert" tabindex="-1">
    {% if entry.voided_at %}
      <strong>{% translate "This entry has been voided." %}</strong>
    {% else %}
      <strong>{% translate "Nothing was saved, because this entry changed while you had it open. It now reads:" %}</strong>
      {% include "timesheets/parts/entry_status.html" %}
      {% include "timesheets/parts/entry_values.html" %}
      <p>{% translate "Submit again to apply your change anyway." %}</p>
      <button class="button small" {% dialog_attributes request.path %}>{% translate "Start from the new values" %}</button>
    {% endif %}
  </div>
{% else %}
  {{ form.version }}
{% endif %}
