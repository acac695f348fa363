{% extends "analytics/rows_base.html" %}

{% block title %}
  {% if cost_code %}{{ cost_code.code }} {{ cost_code.name }}
  {% elif subset == "overtime" %}{% translate "People with overtime" %}
  {% elif subset == "no_pay_rate" %}{% translate "Hours with no pay rate" %}
  {% elif subset == "no_cost_code" %}{% translate "No cost code" %}
  {% else %}{% translate "Hours by person" %}{% endif %}
{% endblock %}

{% block content %}
  {% if page %}
    <div class="card table-card">
      <table>
        <thead>
          <tr><th scope="col">{% translate "Person" %}</th>{% include "analytics/parts/pay_class_headers.html" %}</tr>
        </thead>
        <tbody>
          {% for row in page %}
            {% if subset == "no_pay_rate" %}
              {% url "people:detail" row.user.id as person_url %}
            {% else %}
              {% time_card_url row.user.id dates.end_date as person_url %}
            {% endif %}
            <tr>
              <th scope="row">{% person row.user url=person_url %}</th>
              {% pay_class_cells row %}
            </tr>
          {% endfor %}
        </tbody>
        <tfoot>
          <tr>
            <th scope="row">{% translate "Everyone" %}</th>
            {% pay_class_cells totals %}
          </tr>
        </tfoot>
      </table>
    </div>
    {% pagination page %}
  {% else %}
    <div class="card">{% empty_state "clock" _("No hours to show") _("Go back to choose another period or project.") %}</div>
  {% endif %}
{% endblock %}
