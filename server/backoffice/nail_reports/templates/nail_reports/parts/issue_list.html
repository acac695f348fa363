{% load nail_reports %}
<ul class="card rows">
  {% for issue in issues %}
    <li class="row">
      {% icon_tile "hammer" issue.resolved_at|yesno:"success,danger" %}
      <span class="row-text">
        <a href="{% url 'nail_reports:detail' issue.item.report_id %}">{{ issue.item|item_title }} · {{ issue.item.report.location }}</a>
        <span>{% include "nail_reports/parts/measurement.html" with item=issue.item %}{% if issue.item.note %} · {{ issue.item.note }}{% endif %}</span>
        <small>{{ issue.project.name }} · {{ issue.opened_at|full_date }}</small>
        {% if issue.resolved_at %}<small>{{ issue.resolved_by.full_name }}: {{ issue.resolution_note }}</small>{% endif %}
      </span>
      {% if issue.resolved_at %}
        {% chip issue.status.label "success" icon="check" %}
      {% else %}
        {% include "nail_reports/parts/resolve_button.html" %}
      {% endif %}
    </li>
  {% endfor %}
</ul>
