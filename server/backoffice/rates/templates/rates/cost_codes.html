{% extends "office/base.html" %}

{% block title %}{% translate "Rates and codes" %}{% endblock %}
{% block subtitle %}{% translate "Workers pick a cost code when they clock in, so you see where the hours go." %}{% endblock %}

{% block actions %}
  <a class="button" href="{% url 'rates:import' %}">{% icon "file-import" %}{% translate "Import" %}</a>
  {% url "rates:add_cost_code" as add_url %}
  <button id="add-cost-code" class="button primary" {% dialog_attributes add_url %}>{% icon "plus" %}{% translate "Add cost code" %}</button>
{% endblock %}

{% block content %}
  <form class="filters" {% filter_attributes %}>{% include "rates/tabs.html" %}{{ form }}</form>
  <div id="results" class="stack">
    <div class="card table-card">
      {% if page %}
        <table>
          <thead>
            <tr><th>{% translate "Code" %}</th><th>{% translate "Name" %}</th><th colspan="2">{% translate "Status" %}</th></tr>
          </thead>
          <tbody>
            {% for cost_code in page %}
              <tr>
                <th scope="row" class="row-title nowrap">{{ cost_code.code }}</th>
                <td>{{ cost_code.name }}</td>
                {% include "rates/status_cells.html" with record=cost_code route="rates:edit_cost_code" %}
              </tr>
            {% endfor %}
          </tbody>
        </table>
      {% elif form.has_changed %}
        {% empty_state "magnifying-glass" _("No cost codes match") _("Try another code or name.") request.path _("Clear filters") %}
      {% else %}
        {% url "rates:import" as import_url %}
        {% empty_state "tags" _("No cost codes yet") _("They are optional. Add them one at a time, or import the list from your accounting software.") import_url _("Import cost codes") %}
      {% endif %}
    </div>
    {% pagination page %}
  </div>
{% endblock %}
