{% if record.resolved_by %}
  <div>
    <small>{{ record.resolved_by.full_name }} · {{ record.resolved_at|date_time }}</small>
    <blockquote class="quotation">{{ record.resolution_reason }}</blockquote>
  </div>
{% endif %}
