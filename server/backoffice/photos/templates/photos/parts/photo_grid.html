{# With `has_captions`, each photo needs its user and project loaded. `link_query` is appended to each link. #}
<ul class="photo-grid{% if has_captions %} with-captions{% endif %}">
  {% for photo in photos %}
    <li>
      <a class="photo-tile" href="{% url 'photos:detail' photo.id %}{{ link_query }}">
        <span class="photo-frame">
          {% if photo.original %}
            <img src="{% url 'photos:thumbnail' photo.id %}?v={{ photo.image_version }}" loading="lazy" alt="{% blocktranslate with time=photo.taken_at|date_time %}Photo from {{ time }}{% endblocktranslate %}">
          {% elif photo.is_discarded %}
            <small>{% icon "trash-can" %} {% translate "Deleted before it was sent" %}</small>
          {% else %}
            <small>{% icon "cloud-arrow-up" %} {% translate "Still uploading" %}</small>
          {% endif %}
          {% include "photos/parts/category_chip.html" %}
          {% if photo.annotated %}
            <span class="photo-badge" title="{% translate 'Marked up' %}">{% icon "pen" %}<span class="visually-hidden">{% translate "Marked up" %}</span></span>
          {% endif %}
        </span>
        {% if has_captions %}
          <span class="photo-caption">
            <span>{{ photo.note|default:photo.project.name|truncatechars:120 }}</span>
            <small>{{ photo.project.code }} · {{ photo.user.full_name }}</small>
            <small>{{ photo.taken_at|date_time }}</small>
          </span>
        {% endif %}
      </a>
    </li>
  {% endfor %}
</ul>
