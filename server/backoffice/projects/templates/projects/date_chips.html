<div class="chips">
  {% for day in dates %}
    <button class="chip tone-primary" name="first_date" value="{{ day.isoformat }}" hx-post="{% url 'projects:remove_dates' project.id %}">
      <span class="visually-hidden">{% translate "Remove" %}</span> {{ day|full_date }}{% icon "xmark" %}
    </button>
  {% endfor %}
</div>
