{% load time_entries %}
{% if entry.punches.all %}
  <table class="punch-table">
    <thead>
      <tr>
        <th>{% translate "Punch" %}</th>
        <th class="numeric">{% translate "Punch time" %}</th>
        <th class="numeric">{% translate "Phone time" %}</th>
        <th class="numeric">{% translate "Server time" %}</th>
        <th class="numeric">{% translate "From site" %}</th>
        <th class="numeric">{% translate "Face score" context "column" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for punch in entry.punches.all %}
        <tr>
          <th scope="row">
            <span class="row-title nowrap">
              {% if punch.type == "clock_in" %}{% translate "Clock-in" %}
              {% elif punch.type == "clock_out" %}{% translate "Clock-out" %}
              {% elif punch.type == "break_start" %}{% translate "Break start" %}
              {% else %}{% translate "Break end" %}{% endif %}
            </span>
            {% with name=punch.recorded_by.full_name %}
              {% if punch.method == "crew_mode" %}<small>{% blocktranslate %}On {{ name }}’s phone{% endblocktranslate %}</small>
              {% elif punch.method == "foreman" %}<small>{% blocktranslate %}Recorded by {{ name }}{% endblocktranslate %}</small>
              {% elif punch.method == "switch_job" %}<small>{% translate "Job switch" %}</small>{% endif %}
            {% endwith %}
            {% if punch.is_offline %}<small>{% translate "Saved offline" %}</small>{% endif %}
            {% if punch.reason %}<small>“{{ punch.reason }}”</small>{% endif %}
          </th>
          <td class="numeric"><strong>{{ punch.punched_at|exact_time }}</strong></td>
          <td class="numeric">{{ punch.device_created_at|time:"g:i:s A" }}<small>{{ punch.device_created_at|month_day }}</small></td>
          <td class="numeric">{{ punch.received_at|time:"g:i:s A" }}<small>{{ punch.received_at|month_day }}</small></td>
          <td class="numeric{% if punch.type == 'clock_out' and 'outside_fence_clock_out' in entry.flags %} text-danger{% endif %}">
            {% if punch.distance_m is None %}–{% else %}
              {{ punch.distance_m|floatformat:"0g" }} m ± {{ punch.accuracy_m|floatformat:"0g" }}
              <small>{% blocktranslate with radius=punch.radius_m %}limit {{ radius }} m{% endblocktranslate %}</small>
              {% if punch.is_mocked %}<small class="text-warning">{% translate "Simulated location" %}</small>{% endif %}
            {% endif %}
          </td>
          <td class="numeric">{{ punch.face_score|floatformat:2|default:"–" }}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% else %}
  <p class="muted no-punches">{% translate "The office added this entry, so it has no punches." %}</p>
{% endif %}
