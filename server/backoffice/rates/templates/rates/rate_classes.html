{% extends "office/base.html" %}

{% block title %}{% translate "Rates and codes" %}{% endblock %}
{% block subtitle %}{% translate "What you bill for labor on T&M tickets. Approved tickets keep their prices." %}{% endblock %}

{% block actions %}
  {% url "rates:add_rate_class" as add_url %}
  <button id="add-rate-class" class="button primary" {% dialog_attributes add_url %}>{% icon "plus" %}{% translate "Add rate class" %}</button>
{% endblock %}

{% block content %}
  {% include "rates/tabs.html" %}
  <div class="card table-card">
    {% if page %}
      <table>
        <thead>
          <tr><th>{% translate "Rate class" %}</th><th>{% translate "Billed per hour" %}</th><th colspan="2">{% translate "Status" %}</th></tr>
        </thead>
        <tbody>
          {% for rate_class in page %}
            <tr>
              <th scope="row" class="row-title">{{ rate_class.name }}</th>
              <td>{% if rate_class.hourly_rate_cents is None %}{% chip _("No rate") "warning" %}{% else %}{{ rate_class.hourly_rate_cents|money }}{% endif %}</td>
              {% include "rates/status_cells.html" with record=rate_class route="rates:edit_rate_class" %}
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      {% empty_state "tags" _("No rate classes yet") _("Add one for each trade that you bill, such as Carpenter or Laborer.") %}
    {% endif %}
  </div>
  {% pagination page %}
{% endblock %}
