<div class="card table-card">
  <table>
    <thead>
      <tr>
        <th scope="col">{% translate "Report" %}</th>
        {% if has_project_column %}<th scope="col">{% translate "Project" %}</th>{% endif %}
        <th scope="col">{% translate "Checked by" %}</th>
        <th class="numeric" scope="col">{% translate "Items" context "nail report" %}</th>
        <th class="numeric" scope="col">{% translate "Result" %}</th>
      </tr>
    </thead>
    <tbody>
      {% for report in reports %}
        <tr>
          <th scope="row">
            <span class="row-text">
              <a href="{% url 'nail_reports:detail' report.id %}">{% include "nail_reports/parts/report_title.html" %}</a>
              <small>{{ report.location }}</small>
            </span>
          </th>
          {% if has_project_column %}<td>{{ report.project.name }}</td>{% endif %}
          <td><span class="row-text">{{ report.author.full_name }}<small>{{ report.submitted_at|default:report.updated_at|date_time }}</small></span></td>
          <td class="numeric">{{ report.items.all|length }}</td>
          <td class="numeric">{% include "nail_reports/parts/result_chip.html" %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
