{% extends "imports/preview.html" %}
{% load people %}

{% block options %}
  {% if invitation_count %}
    <label class="choice">
      <input type="checkbox" name="should_send_invitations" checked>
      {% blocktranslate count count=invitation_count %}Email {{ count }} invitation{% plural %}Email {{ count }} invitations{% endblocktranslate %}
    </label>
  {% endif %}
{% endblock %}

{% block notices %}
  {% if office_role_count %}
    <p class="notice tone-warning">{% icon "user-shield" %}{% blocktranslate count count=office_role_count %}{{ count }} person becomes a project manager or admin, and can then use this site.{% plural %}{{ count }} people become project managers or admins, and can then use this site.{% endblocktranslate %}</p>
  {% endif %}
  {% if plan.counts_by_action.skip %}
    <p class="notice tone-warning">{% icon "user-slash" %}{% translate "People who are deactivated here, or inactive in the file, are skipped. To bring someone back, reactivate them in People." %}</p>
  {% endif %}
{% endblock %}

{% block headers %}<th>{% translate "Person" %}</th><th>{% translate "Details" %}</th>{% endblock %}

{% block cells %}
  <th scope="row">{% person row.record detail="" %}</th>
  <td>
    <div class="cluster import-value">
      {% for label, before, after in row|described_changes %}
        <span><small>{{ label }}</small> {% if before %}<del class="muted">{{ before }}</del> {% endif %}{{ after }}</span>
      {% endfor %}
    </div>
  </td>
{% endblock %}
