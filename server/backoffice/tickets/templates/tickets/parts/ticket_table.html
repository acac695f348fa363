{% load tickets %}
<div class="card table-card">
  <table>
    <thead>
      <tr>
        <th scope="col">{% translate "Ticket" %}</th>
        <th scope="col">{% translate "Date" %}</th>
        <th class="numeric" scope="col">{% translate "Labor" %}</th>
        <th class="numeric" scope="col">{% translate "Amount" %}</th>
        <th class="numeric" scope="col">{% translate "Status" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for ticket, priced_ticket in priced_tickets.items %}
        <tr>
          <th scope="row">
            <span class="row-text">
              <a href="{% url 'tickets:detail' ticket.id %}">{% blocktranslate with number=ticket.number %}Ticket {{ number }}{% endblocktranslate %}{% if has_project_names %} · {{ ticket.project.name }}{% endif %}</a>
              <small>{{ ticket.description|truncatechars:80 }}</small>
            </span>
          </th>
          <td class="nowrap">
            {{ ticket.date|full_date }}
            {% if not ticket.decided_at and ticket.status != "voided" and ticket.date|age_days > 0 %}
              <br><small>{% blocktranslate count count=ticket.date|age_days %}{{ count }} day old{% plural %}{{ count }} days old{% endblocktranslate %}</small>
            {% endif %}
          </td>
          <td class="numeric">{{ ticket.labor_hours|quantity }} h</td>
          <td class="numeric">
            {% if ticket.status == "approved" %}
              <strong>{{ priced_ticket.pricing.grand_total_cents|money }}</strong>
            {% else %}
              {{ priced_ticket.pricing.grand_total_cents|money }}<br>
              <small>{% if priced_ticket.has_unpriced_labor %}{% translate "plus unpriced labor" %}{% else %}{% translate "not billed" %}{% endif %}</small>
            {% endif %}
          </td>
          <td class="numeric">{% include "tickets/parts/status_chip.html" %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
