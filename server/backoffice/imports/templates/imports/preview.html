<div class="section-header">
  <h2>{% translate "Preview" %}</h2>
  {% if plan.changed_rows %}
    <div class="cluster">
      {% block options %}{% endblock %}
      <button class="button primary" name="is_confirmed" value="true">
        {% icon "check" %}{% blocktranslate count count=plan.changed_rows|length %}Import {{ count }} row{% plural %}Import {{ count }} rows{% endblocktranslate %}
      </button>
    </div>
  {% endif %}
</div>
<div class="stat-tiles" role="status">
  {% with counts=plan.counts_by_action %}
    {% stat_tile counts.create|floatformat:"g" _("To add") %}
    {% stat_tile counts.update|floatformat:"g" _("To update") %}
    {% stat_tile counts.unchanged|floatformat:"g" _("No change") %}
    {% if counts.skip %}{% stat_tile counts.skip|floatformat:"g" _("Inactive, skipped") %}{% endif %}
  {% endwith %}
</div>
{% if not plan.changed_rows %}
  <p class="notice tone-success">{% icon "circle-check" %}{% translate "There is nothing new in this file." %}</p>
{% endif %}
{% if plan.ignored_headers %}
  <p class="notice tone-warning">{% icon "circle-info" %}{% blocktranslate with headers=plan.ignored_headers|join:", " %}These columns are not imported: {{ headers }}{% endblocktranslate %}</p>
{% endif %}
{% block notices %}{% endblock %}
{% include "imports/truncation_note.html" %}
<div class="card table-card">
  <table>
    <thead>
      <tr><th>{% translate "Row" %}</th>{% block headers %}{% endblock %}<th>{% translate "Result" %}</th></tr>
    </thead>
    <tbody>
      {% for row in rows %}
        <tr>
          <td class="muted">{{ row.row_number }}</td>
          {% block cells %}{% endblock %}
          <td>
            {% if row.action == "create" %}{% chip _("To add") "success" %}
            {% elif row.action == "update" %}{% chip _("To update") "primary" %}
            {% elif row.action == "skip" %}{% chip _("Inactive, skipped") "warning" %}
            {% else %}{% chip _("No change") %}{% endif %}
          </td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
