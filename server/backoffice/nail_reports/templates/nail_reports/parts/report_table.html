<div class="card table-card">
  <table>
    <thead>
      <tr>
        <th scope="col">{% translate "Report" %}</th>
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
              <a href="{% url 'nail_reports:detail' report.id %}">{% include "nail_reports/parts/report_title.html" %}{% if has_project_names %} · {{ report.project.name }}{% endif %}</a>
              <small>{{ report.location }}</small>
            </span>
          </th>
          <td><span class="row-text">{{ report.author.full_name }}<small>{{ report.submitted_at|default:report.updated_at|date_time }}</small></span></td>
          <td class="numeric">{{ report.items.all|length }}</td>
          <td class="numeric">{% include "nail_reports/parts/result_chip.html" %}</td>
        </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
