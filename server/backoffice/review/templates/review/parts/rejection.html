<article class="card review-card">
  <header>
    <h2>{% person item.worker detail=item.occurred_at|long_date|capfirst %}</h2>
    <div class="cluster">
      {% if item.resolution == "dismissed" %}
        {% translate "Dismissed" context "rejected item" as label %}{% chip label %}
      {% elif item.resolution %}
        {% translate "Accepted" context "rejected item" as label %}{% chip label "success" icon="check" %}
      {% else %}
        {% url "review:dismiss_item" item.id as dismiss_url %}
        {% url "review:apply_item" item.id as apply_url %}
        <button class="button small" {% dialog_attributes dismiss_url %}>{% translate "Dismiss" %}</button>
        {% if item.can_apply %}<button class="button primary small" {% dialog_attributes apply_url %}>{% icon "check" %}{% translate "Accept" %}</button>{% endif %}
      {% endif %}
    </div>
  </header>
  <div class="stack">
    <p class="person">
      {% icon_tile "circle-exclamation" "danger" %}
      <span class="row-text"><span class="row-title">{{ row.type_label }} · {{ item.occurred_at|clock_time }}</span><small>{{ row.reason }}</small></span>
    </p>
    {% if row.content %}<blockquote class="quotation">{{ row.content|truncatechars:500 }}</blockquote>{% endif %}
    <dl class="details">
      {% if item.project %}<dt>{% translate "Project" %}</dt><dd>{{ item.project.name }}</dd>{% endif %}
      {% if item.user != item.worker %}<dt>{% translate "Sent by" %}</dt><dd>{{ item.user.full_name }}</dd>{% endif %}
      {% if item.device_created_at %}<dt>{% translate "Phone time" %}</dt><dd>{{ item.device_created_at|date_time }}</dd>{% endif %}
      <dt>{% translate "Server time" %}</dt>
      <dd>{{ item.received_at|date_time }}</dd>
      {% if item.distance_m is not None %}
        <dt>{% translate "From site" %}</dt>
        <dd>{{ item.distance_m|floatformat:"0g" }} m <small>({% blocktranslate with radius=item.project.radius_m %}limit {{ radius }} m{% endblocktranslate %})</small></dd>
      {% endif %}
      {% if item.face_score is not None %}<dt>{% translate "Face score" %}</dt><dd>{{ item.face_score|floatformat:2 }}</dd>{% endif %}
    </dl>
    {% include "review/parts/decision.html" with record=item %}
  </div>
  {% if row.is_punch %}
    {% include "review/parts/day_entries.html" with day_entries=row.day_entries person_id=item.worker_id project_id=item.project_id day=item.occurred_at %}
  {% endif %}
</article>
