<div class="section-header"><h3>{% translate "Crew" %}</h3></div>
<div class="card table-card">
  <table>
    <thead>
      <tr>
        <th scope="col">{% translate "Person" %}</th>
        <th scope="col">{% translate "Clock-in" %}</th>
        <th scope="col">{% translate "Clock-out" %}</th>
        {% include "analytics/parts/pay_class_headers.html" %}
      </tr>
    </thead>
    <tbody>
      {% for member in crew_page %}
        {% time_card_url member.user.id day as time_card_url %}
        <tr>
          <th scope="row">{% person member.user url=time_card_url %}</th>
          <td>{% include "daily_logs/parts/punch_time.html" with time=member.first_in_at %}</td>
          <td>
            {% if member.last_out_at %}{% include "daily_logs/parts/punch_time.html" with time=member.last_out_at %}
            {% else %}{% chip _("On the clock") "success" %}{% endif %}
          </td>
          {% pay_class_cells member %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
{% pagination crew_page %}
