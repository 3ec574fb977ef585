from fixlane.core.schema import NamedReference
from fixlane.models.companies import Role


class MemberRead(NamedReference):
    role: Role
