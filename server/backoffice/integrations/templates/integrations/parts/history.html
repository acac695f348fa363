<div id="export-history" class="stack" data-live="exports">
  {% if page %}
    <div class="card table-card">
      <table>
        <thead>
          <tr>
            <th scope="col">{% translate "File" %}</th>
            <th scope="col">{% translate "Period" %}</th>
            <th scope="col">{% translate "Started" context "export" %}</th>
            <th scope="col">{% translate "Status" %}</th>
            <th scope="col"><span class="visually-hidden">{% translate "Download" %}</span></th>
          </tr>
        </thead>
        <tbody>
          {% for export in page %}
            <tr>
              <th scope="row">
                <span class="person">
                  {% include "integrations/parts/target_icon.html" with target=export.target %}
                  <span class="row-text">
                    <span class="row-title">{{ export.get_target_display }}</span>
                    <small>{{ export.get_format_display }}</small>
                  </span>
                </span>
              </th>
              <td>
                <span class="row-text">
                  <span>{{ export.period_start|month_day }} – <span class="nowrap">{{ export.period_end|full_date }}</span></span>
                  {% if export.held_worker_count %}
                    <small>{% blocktranslate count count=export.held_worker_count %}{{ count }} person held back for a later file{% plural %}{{ count }} people held back for a later file{% endblocktranslate %}</small>
                  {% endif %}
                  {% if export.manual_adjustment_count %}
                    <small><a href="{% url 'payroll:manual_adjustments' %}">{% blocktranslate count count=export.manual_adjustment_count %}{{ count }} adjustment by hand{% plural %}{{ count }} adjustments by hand{% endblocktranslate %}</a></small>
                  {% endif %}
                </span>
              </td>
              <td><span class="row-text">{{ export.created_at|date_time }}<small>{{ export.requested_by.full_name }}</small></span></td>
              <td>{% include "integrations/parts/status_chip.html" %}</td>
              <td class="row-actions">
                {% if export.built_at %}
                  <a class="link-button" href="{% url 'integrations:download' export.id %}" title="SHA-256 {{ export.sha256 }}">{% icon "download" %}{% translate "Download" %} <span class="visually-hidden">{{ export.file_name }}</span></a>
                {% endif %}
              </td>
            </tr>
            {% if export.status == "failed" %}{% include "integrations/parts/problem_row.html" %}{% endif %}
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% pagination page %}
  {% else %}
    <div class="card">{% empty_state "file-export" _("No exports yet") _("Each file you export stays here, ready to download.") %}</div>
  {% endif %}
</div>
