{% load nail_reports %}
{% blocktranslate with observed=item.observed_spacing_in|spacing specified=item.spec_spacing_in|spacing %}{{ observed }} seen, {{ specified }} specified{% endblocktranslate %}
