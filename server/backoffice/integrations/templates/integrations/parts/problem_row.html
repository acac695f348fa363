<tr class="export-problem">
  <td colspan="5">
    <div class="notice tone-danger">
      <span class="row-text">
        <strong>{{ export.error_message }}</strong>
        {% if not export.built_at %}{% translate "Nothing was exported. Fix this, then retry." %}
        {% elif export.next_retry_at %}{% blocktranslate with time=export.next_retry_at|date_time %}The file is safe. If you import a download, mark it as sent so that it does not arrive twice. Next automatic try: {{ time }}{% endblocktranslate %}
        {% else %}{% translate "The file is safe. Retry, or download it and mark it as sent." %}{% endif %}
      </span>
      {% if export.built_at %}
        <button class="button small" hx-post="{% url 'integrations:confirm' export.id %}" hx-confirm="{% translate 'Did you download this file and import it yourself? Hourbeam will stop trying to send it.' %}">{% translate "Mark as sent" %}</button>
      {% endif %}
      <button class="button primary small" hx-post="{% url 'integrations:retry' export.id %}">{% icon "rotate-right" %}{% translate "Retry" %}</button>
    </div>
  </td>
</tr>
