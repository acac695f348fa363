<figure class="card photo-figure">
  <figcaption class="section-header">
    <h2>{{ title }}</h2>
    <a href="{{ url }}?v={{ photo.image_version }}" download="{{ file_stem }}{{ file_suffix }}.jpg">{% icon "download" %} {% translate "Download" %}<span class="visually-hidden">: {{ title }}</span></a>
  </figcaption>
  <a href="{{ url }}?v={{ photo.image_version }}" title="{% translate 'Open at full size' %}">
    <img src="{{ url }}?v={{ photo.image_version }}" width="{{ photo.width }}" height="{{ photo.height }}" alt="{{ title }}">
  </a>
</figure>
