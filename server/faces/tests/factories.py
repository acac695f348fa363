import math

import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from faces.models import FaceProfile


def create_template(score=1.0):
    """Return a unit vector whose cosine similarity to `create_template()` is `score`."""
    return [score, math.sqrt(1 - score**2)] + [0.0] * 126


class FaceProfileFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FaceProfile

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    template_vector = factory.LazyFunction(create_template)
    sample_count = 3
    model_version = 1
    enrolled_at = factory.LazyFunction(timezone.now)
