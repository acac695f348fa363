{% extends "imports/preview.html" %}

{% block headers %}<th>{% translate "Code" %}</th><th>{% translate "Name" %}</th><th>{% translate "Status" %}</th>{% endblock %}

{% block cells %}
  <th scope="row" class="row-title nowrap">{{ row.record.code }}</th>
  <td class="import-value">{% if row.changes.name.before %}<del class="muted">{{ row.changes.name.before }}</del> {% endif %}{{ row.record.name }}</td>
  <td>
    {% if row.action == "update" and row.changes.is_active %}
      <del class="muted">{% if row.record.is_active %}{% translate "Hidden" %}{% else %}{% translate "In use" %}{% endif %}</del>
    {% endif %}
    {% if row.record.is_active %}{% translate "In use" %}{% else %}{% translate "Hidden" %}{% endif %}
  </td>
{% endblock %}
