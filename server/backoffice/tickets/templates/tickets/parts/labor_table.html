<div class="card table-card" tabindex="0" role="group" aria-label="{% translate 'Labor' %}">
  <table>
    <thead>
      <tr>
        <th scope="col">{% translate "Labor" %}</th>
        <th scope="col">{% translate "Time clock" %}</th>
        <th class="numeric" scope="col">{% translate "Hours" %}</th>
        <th class="numeric" scope="col">{% translate "Rate" %}</th>
        <th class="numeric" scope="col">{% translate "Amount" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for row in labor_rows %}
        {% with labor=row.labor time=row.clocked_time %}
          <tr>
            <th scope="row">
              <span class="row-text">
                <span class="row-title">{{ labor.line.name }}</span>
                <small>{% firstof labor.rate_class_name labor.line.rate_class_name labor.line.trade %}</small>
              </span>
            </th>
            <td>
              <span class="row-text">
                {% if row.is_covered %}{% chip _("Clocked on site") "success" icon="check" %}
                {% elif time %}{% chip _("Check the hours") "warning" icon="triangle-exclamation" %}
                {% else %}{% chip _("No clocked time") "danger" icon="triangle-exclamation" %}{% endif %}
                {% if time %}
                  <small><a href="{% time_card_url time.user.id ticket.date %}">{% blocktranslate with duration=time.clocked_minutes|duration %}{{ duration }} that day{% endblocktranslate %}</a></small>
                  {% if time.verified_minutes != time.clocked_minutes %}
                    <small>{% blocktranslate with duration=time.verified_minutes|duration %}{{ duration }} verified by face and location{% endblocktranslate %}</small>
                  {% endif %}
                {% endif %}
              </span>
            </td>
            <td class="numeric">{{ labor.line.quantity|quantity }} h</td>
            {% if labor.hourly_rate_cents is None %}
              <td class="numeric text-warning">{% translate "No rate" %}</td>
              <td class="numeric">–</td>
            {% else %}
              <td class="numeric">{{ labor.hourly_rate_cents|money }}</td>
              <td class="numeric">{{ labor.amount_cents|money }}</td>
            {% endif %}
          </tr>
        {% endwith %}
      {% endfor %}
    </tbody>
  </table>
</div>
