import factory
from django.utils import timezone

from accounts.tests.factories import UserFactory
from photos.models import Photo
from projects.tests.factories import ProjectFactory

ARROW = {"type": "arrow", "color": "red", "points": [{"x": 0, "y": 0}, {"x": 32, "y": 24}]}


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    class Params:
        has_original = factory.Trait(
            original=factory.django.ImageField(filename="original.jpg", width=64, height=48), width=64, height=48
        )

    project = factory.SubFactory(ProjectFactory)
    company = factory.SelfAttribute("project.company")
    user = factory.SubFactory(UserFactory, company=factory.SelfAttribute("..company"))
    category = Photo.Category.PROGRESS
    taken_at = factory.LazyFunction(timezone.now)
