<p>{% if language == "es" %}<a href="?language=en" lang="en">English</a>{% else %}<a href="?language=es" lang="es">Español</a>{% endif %}</p>
