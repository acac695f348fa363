{% load nail_reports %}
<section class="card stack">
  <div class="section-header">
    <h2>{{ item.number }}. {{ item|item_title }}</h2>
    {% if item.result == "pass" %}{% chip item.get_result_display "success" icon="check" %}
    {% elif item.result == "fail" %}{% chip item.get_result_display "danger" icon="xmark" %}{% endif %}
  </div>
  <dl class="field-row">
    <div><dt class="muted">{% translate "Fastener" %}</dt><dd>{{ item.fastener|default:"–" }}</dd></div>
    <div><dt class="muted">{% translate "Specified spacing" %}</dt><dd>{{ item.spec_spacing_in|spacing|default:"–" }}</dd></div>
    <div><dt class="muted">{% translate "Observed spacing" %}</dt><dd>{{ item.observed_spacing_in|spacing|default:"–" }}</dd></div>
  </dl>
  {% if item.note %}<p class="multiline">{{ item.note }}</p>{% endif %}
  {% if item.photo_ids %}{% include "photos/parts/photo_grid.html" with photos=photos_by_id|select_photos:item.photo_ids %}{% endif %}

  {% with issue=item.issue %}
    {% if issue.resolved_at %}
      <div class="notice tone-success">
        {% icon "circle-check" %}
        <div class="row-text">
          <strong>{% blocktranslate with name=issue.resolved_by.full_name time=issue.resolved_at|date_time %}Resolved by {{ name }} · {{ time }}{% endblocktranslate %}</strong>
          <p class="multiline">{{ issue.resolution_note }}</p>
        </div>
      </div>
      {% include "photos/parts/photo_grid.html" with photos=photos_by_id|select_photos:issue.resolution_photo_ids %}
    {% elif issue %}
      <div class="notice tone-danger">
        {% icon "triangle-exclamation" %}
        <strong class="row-text">{% translate "Not corrected yet" %}</strong>
        {% include "nail_reports/parts/resolve_button.html" %}
      </div>
    {% endif %}
  {% endwith %}
</section>
