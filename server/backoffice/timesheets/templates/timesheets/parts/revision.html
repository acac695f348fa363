{% load time_entries %}
<li class="row revision">
  {% if revision.action == "approved" %}{% icon_tile "check" "success" %}
  {% elif revision.action == "voided" %}{% icon_tile "ban" "danger" %}
  {% elif revision.action == "auto_closed" %}{% icon_tile "moon" "warning" %}
  {% else %}{% icon_tile "pen" %}{% endif %}
  <div class="row-text">
    <span class="row-title">
      {% with name=revision.changed_by.full_name %}
        {% if revision.action == "added" %}{% blocktranslate %}Added by {{ name }}{% endblocktranslate %}
        {% elif revision.action == "edited" %}{% blocktranslate %}Edited by {{ name }}{% endblocktranslate %}
        {% elif revision.action == "voided" %}{% blocktranslate %}Voided by {{ name }}{% endblocktranslate %}
        {% elif revision.action == "approved" %}{% blocktranslate %}Approved by {{ name }}{% endblocktranslate %}
        {% elif revision.action == "punch_applied" %}{% blocktranslate %}Punch accepted by {{ name }}{% endblocktranslate %}
        {% elif revision.action == "auto_closed" %}{% translate "Closed automatically" %}
        {% else %}{% translate "Updated by punches that synced later" %}{% endif %}
      {% endwith %}
    </span>
    <small>{{ revision.created_at|date_time }}</small>
    {% if revision.reason %}<blockquote class="quotation">{{ revision.reason }}</blockquote>{% endif %}
    {% with changes=revision|changes %}
      {% if changes %}
        <dl class="details">
          {% for change in changes %}
            <dt>{{ change.label }}</dt>
            <dd>
              {{ change.after|default:"–" }}
              {% if change.before %}<span class="muted">{% blocktranslate with before=change.before %}(was {{ before }}){% endblocktranslate %}</span>{% endif %}
            </dd>
          {% endfor %}
        </dl>
      {% endif %}
    {% endwith %}
  </div>
</li>
